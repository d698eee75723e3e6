import { randomUUID } from "node:crypto";

import { pictureUrl } from "@fingerpost/rules/media";

import type { Handlers } from "./core/state";

/** The store decodes nothing. The app keeps the address that it made, whatever the answer. */
const SIZE = { width: 1, height: 1 };

export const handlers: Handlers = {
  uploadPicture: () => ({ url: pictureUrl(randomUUID(), SIZE), ...SIZE }),
};
