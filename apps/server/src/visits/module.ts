import { MAX_EVENT_BYTES } from "@fingerpost/contract/routes/visits";

import type { Module } from "../module";
import { countEvent } from "./count-event";
import { clearVisitors, visitorOf } from "./visitor";

export const visitsModule: Module = {
  jobs: [clearVisitors],
  routes({ on, app }, context) {
    // A beacon's JSON arrives labelled as text.
    app.addContentTypeParser(
      "text/plain",
      { parseAs: "string" },
      app.getDefaultJsonParser("error", "error"),
    );
    on(
      "countEvent",
      ({ body, request }) => countEvent(context, body, visitorOf(context, request, body.pageId)),
      { bodyLimit: MAX_EVENT_BYTES },
    );
  },
};
