import type { Module } from "../module";
import { blockStats } from "./block-stats";
import { pageStats } from "./page-stats";
import { recentMoves } from "./recent-moves";

export const statsModule: Module = {
  routes({ on }, context) {
    on("getStats", ({ member, query }) => pageStats(context, member, query.range));
    on("listMoves", async ({ member, query }) => ({
      moves: await recentMoves(context, member, query.range),
    }));
    on("getBlockStats", ({ member, params, query }) =>
      blockStats(context, member, params.blockId, query.range),
    );
  },
};
