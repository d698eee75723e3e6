import type { Api } from "@fingerpost/contract/client";
import { DRAWINGS } from "@fingerpost/dev/seed/drawings";
import { uploadDrawing } from "@fingerpost/dev/seed/pictures";

import { everyBlock } from "../../support/every-block";
import { makePage } from "../../support/server";

/** A published page on which every type of block shows. */
export async function publishFullPage(api: Api) {
  await api.connectPayments({ body: { keyId: "rzp_test_kiln", keySecret: "secret" } });
  const picture = await uploadDrawing(api, DRAWINGS.glazeBook);
  const { id } = await makePage(api, {
    title: "Kiln & Co.",
    blocks: ["Gift cards for a weekend at the wheel", ...everyBlock(picture)],
    published: true,
  });
  const bio = "Small-batch stoneware and weekend wheel classes in Pune.";
  return api.changePage({ params: { id }, body: { avatarUrl: picture, bio } });
}
