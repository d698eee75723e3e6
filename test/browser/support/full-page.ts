import type { Api } from "@fingerpost/contract/client";
import { DRAWINGS } from "@fingerpost/dev/seed/drawings";
import { uploadDrawing } from "@fingerpost/dev/seed/pictures";

import { everyBlock } from "../../support/every-block";
import { makePage } from "../../support/server";

/** A published page on which every type of block shows. */
export async function publishFullPage(api: Api) {
  await api.connectPayments({ body: { keyId: "rzp_test_kiln", keySecret: "secret" } });
  // Each block has its own picture: given one in several sizes, Chromium uses whichever loads first.
  const upload = () => uploadDrawing(api, DRAWINGS.glazeBook);
  const blocks = await Promise.all(
    everyBlock().map(async (block, index) =>
      "imageUrl" in block.config ? everyBlock(await upload())[index]! : block,
    ),
  );
  const { id } = await makePage(api, {
    title: "Kiln & Co.",
    blocks: ["Gift cards for a weekend at the wheel", ...blocks],
    published: true,
  });
  const bio = "Small-batch stoneware and weekend wheel classes in Pune.";
  return api.changePage({ params: { id }, body: { avatarUrl: await upload(), bio } });
}
