import * as drawings from "./bundle";

/** The components that draw with Skia. On phones they are always there. */
export function useSkia(): typeof drawings | undefined {
  return drawings;
}
