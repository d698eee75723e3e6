import type { Module } from "../module";
import { addBlock, changeBlock } from "./blocks";
import { changePage } from "./change-page";
import { deletePage } from "./delete-pages";
import { createPage, markShared, publishPage, unpublishPage } from "./lifecycle";
import { listPages } from "./list";
import { pageFor } from "./load";
import { moveBlocks } from "./move-blocks";
import { clearSlugHolds } from "./slugs";

export const pagesModule: Module = {
  jobs: [clearSlugHolds],
  routes({ on }, context) {
    on("listPages", async ({ caller }) => ({ pages: await listPages(context, caller.userId) }));
    on("createPage", ({ caller, body }) => createPage(context, caller.userId, body));
    on("getPage", ({ member }) => pageFor(context, member));
    on("getPageVersion", ({ member }) => ({ version: member.version }));
    on("changePage", ({ member, body }) => changePage(context, member, body));
    on("deletePage", ({ member }) => deletePage(context, member.pageId));
    on("publishPage", ({ member }) => publishPage(context, member));
    on("unpublishPage", ({ member }) => unpublishPage(context, member));
    on("markPageShared", ({ member }) => markShared(context, member));
    on("addBlock", ({ member, body }) => addBlock(context, member, body));
    on("changeBlock", ({ member, params, body }) =>
      changeBlock(context, member, params.blockId, body),
    );
    on("moveBlocks", async ({ member, body: { order, places = {}, updatedAt } }) => {
      const ids = await moveBlocks(context, member, order ? { order } : { places }, updatedAt);
      return { positions: ids.map((id, position) => ({ id, position })) };
    });
  },
};
