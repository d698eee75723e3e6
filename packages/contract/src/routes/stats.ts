import { RANGES } from "@fingerpost/rules/stats/days";
import { VERDICTS } from "@fingerpost/rules/stats/moves";
import * as z from "zod";

import { defineRoutes } from "../route";

const query = z.object({
  range: z.preprocess(Number, z.literal(RANGES, "Range must be 7, 30 or 90")).default(7),
});

const countsSchema = z.object({ views: z.int(), taps: z.int() });
const daysSchema = z.array(countsSchema.extend({ date: z.iso.date() }));
const viewsByName = z.array(z.object({ name: z.string(), views: z.int() }));
const tapsByName = z.array(z.object({ name: z.string(), taps: z.int() }));

/** Rates are percentages with one decimal. */
const figuresSchema = z.object({
  taps: z.int(),
  clickThroughRate: z.number(),
  /** The views of the page while the block was on it. */
  viewsWhileShown: z.int(),
  /** The share of those in which it came on screen. */
  seenRate: z.number(),
});
export type BlockFigures = z.output<typeof figuresSchema>;

const blockRowSchema = figuresSchema.extend({
  blockId: z.string(),
  title: z.string(),
  state: z.enum(["shown", "hidden", "deleted"]),
});
export type BlockRow = z.output<typeof blockRowSchema>;

const pageStatsSchema = countsSchema.extend({
  previous: countsSchema,
  allTime: countsSchema,
  days: daysSchema,
  /** In page order, then deleted ones. */
  blocks: z.array(blockRowSchema),
  notCounted: z.object({ bots: z.int(), repeats: z.int() }),
  sources: viewsByName.optional(),
  countries: viewsByName.optional(),
});
export type PageStats = z.output<typeof pageStatsSchema>;

const sampleSchema = z.object({ views: z.int(), tapped: z.int() });

const moveSchema = z.object({
  id: z.int(),
  date: z.iso.date(),
  /** Positions among the blocks that visitors saw, counted from 0. */
  from: z.int(),
  to: z.int(),
  before: sampleSchema,
  after: sampleSchema,
  /** Null until the later window closes. */
  verdict: z.enum(VERDICTS).nullable(),
});
export type MoveResult = z.output<typeof moveSchema>;

const recentMoveSchema = moveSchema.extend(
  blockRowSchema.pick({ blockId: true, title: true }).shape,
);
export type RecentMove = z.output<typeof recentMoveSchema>;

const blockStatsSchema = blockRowSchema.extend({
  views: z.int(),
  previous: figuresSchema,
  days: daysSchema,
  networks: tapsByName,
  /** Newest first. */
  moves: z.array(moveSchema),
  sources: tapsByName.optional(),
  countries: tapsByName.optional(),
});
export type BlockStats = z.output<typeof blockStatsSchema>;

export const statsRoutes = defineRoutes({
  getStats: {
    method: "GET",
    path: "/pages/:id/stats",
    summary: "A page's views and taps over 7, 30 or 90 days",
    access: "edit",
    query,
    response: pageStatsSchema,
  },
  listMoves: {
    method: "GET",
    path: "/pages/:id/moves",
    summary: "The latest move of each of the five blocks moved last, and what it brought",
    access: "edit",
    query,
    response: z.object({ moves: z.array(recentMoveSchema) }),
  },
  getBlockStats: {
    method: "GET",
    path: "/pages/:id/blocks/:blockId/stats",
    summary: "One block's taps, and what its moves brought",
    access: "edit",
    query,
    response: blockStatsSchema,
  },
});
