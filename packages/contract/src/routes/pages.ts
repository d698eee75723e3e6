import { idSchema } from "@fingerpost/rules/ids";
import { MAX_BLOCKS_PER_PAGE } from "@fingerpost/rules/limits";
import {
  blockChangesSchema,
  blockSchema,
  newBlockSchema,
  pageFieldsSchema,
  pageSchema,
} from "@fingerpost/rules/page";
import { placeSchema } from "@fingerpost/rules/places";
import { instantSchema } from "@fingerpost/rules/time";
import * as z from "zod";

import { defineRoutes } from "../route";

const updatedAt = instantSchema.optional();

const pageSummarySchema = pageSchema.omit({ blocks: true }).extend({
  viewsToday: z.int(),
  /** Views on each of the last days, oldest first, ending today. */
  trend: z.array(z.int()),
});
export type PageSummary = z.output<typeof pageSummarySchema>;

const newPageSchema = pageFieldsSchema
  .pick({ title: true, slug: true, timeZone: true })
  .partial({ timeZone: true });
export type NewPage = z.output<typeof newPageSchema>;

const moveSchema = z
  .object({
    // Leaves room for ids that are gone.
    order: z
      .array(idSchema)
      .max(2 * MAX_BLOCKS_PER_PAGE)
      .optional(),
    places: z.record(idSchema, placeSchema).optional(),
    updatedAt,
  })
  .refine(({ order, places }) => !order !== !places, "Send either order or places");

export const pageRoutes = defineRoutes({
  listPages: {
    method: "GET",
    path: "/pages",
    summary: "The pages that the account owns or is a member of",
    access: "account",
    response: z.object({ pages: z.array(pageSummarySchema) }),
  },
  createPage: {
    method: "POST",
    path: "/pages",
    summary: "Make a draft page",
    access: "account",
    body: newPageSchema,
    response: pageSchema,
    status: 201,
  },
  getPage: {
    method: "GET",
    path: "/pages/:id",
    summary: "A page with its blocks in order",
    access: "edit",
    response: pageSchema,
  },
  getPageVersion: {
    method: "GET",
    path: "/pages/:id/version",
    summary: "A cheap way to learn whether a page has changed",
    access: "edit",
    response: pageSchema.pick({ version: true }),
  },
  changePage: {
    method: "PATCH",
    path: "/pages/:id",
    summary: "Change fields of a page; the slug and the time zone need the role owner",
    access: "edit",
    body: pageFieldsSchema.partial().extend({ updatedAt }),
    response: pageSchema,
  },
  deletePage: {
    method: "DELETE",
    path: "/pages/:id",
    summary: "Delete a page with its blocks, stats and contacts",
    access: "own",
  },
  publishPage: {
    method: "POST",
    path: "/pages/:id/publish",
    summary: "Make a page live",
    access: "manage",
    response: pageSchema,
  },
  unpublishPage: {
    method: "POST",
    path: "/pages/:id/unpublish",
    summary: "Take a page off its link",
    access: "manage",
    response: pageSchema,
  },
  markPageShared: {
    method: "POST",
    path: "/pages/:id/shared",
    summary: "Tick the checklist's share step",
    access: "manage",
    response: pageSchema,
  },
  addBlock: {
    method: "POST",
    path: "/pages/:id/blocks",
    summary: "Add a block; a repeated id adds nothing",
    access: "edit",
    body: newBlockSchema,
    response: blockSchema,
    status: 201,
  },
  changeBlock: {
    method: "PATCH",
    path: "/pages/:id/blocks/:blockId",
    summary: "Change, hide, schedule, delete or restore a block",
    access: "edit",
    body: blockChangesSchema.safeExtend({ updatedAt }),
    response: blockSchema,
  },
  moveBlocks: {
    method: "PUT",
    path: "/pages/:id/blocks",
    summary: "Order blocks, by an ordered list or by new places",
    access: "edit",
    body: moveSchema,
    response: z.object({ positions: z.array(z.object({ id: idSchema, position: z.int() })) }),
  },
});
