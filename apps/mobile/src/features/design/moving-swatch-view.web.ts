import { lazySkia } from "../skia/lazy-skia.web";

export const MovingSwatch = lazySkia(async () => (await import("./moving-swatch")).MovingSwatch);
