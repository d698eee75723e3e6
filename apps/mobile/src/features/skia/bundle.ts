// Everything that draws with Skia, as one lazy module: Expo moves whatever two lazy modules share
// into the app's first load.
export { MovingSwatch } from "../design/moving-swatch";
export { SkiaBars } from "../stats/chart/skia-bars";
