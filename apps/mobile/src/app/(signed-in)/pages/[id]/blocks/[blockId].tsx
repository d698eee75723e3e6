export { BlockStatsScreen as default } from "../../../../../features/stats/block-stats-screen";
