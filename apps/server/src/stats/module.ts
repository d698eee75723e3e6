import type { Module } from "../module";
import { blockStats } from "./block-stats";
import { pageStats } from "./page-stats";

export const statsModule: Module = {
  routes({ on }, context) {
    on("getStats", ({ member, query }) => pageStats(context, member, query.range));
    on("getBlockStats", ({ member, params, query }) =>
      blockStats(context, member, params.blockId, query.range),
    );
  },
};
