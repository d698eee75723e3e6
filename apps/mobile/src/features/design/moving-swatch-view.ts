export { MovingSwatch } from "./moving-swatch";
