import { useQuery } from "@tanstack/react-query";

import type * as drawings from "./bundle";

async function load(): Promise<typeof drawings | null> {
  // Skia's canvas throws in a browser that has WebGL turned off.
  if (!document.createElement("canvas").getContext("webgl2")) return null;
  // The engine must be running before a module that uses it is evaluated.
  await (await import("./engine.web")).startEngine();
  return import("./bundle");
}

/**
 * The components that draw with Skia, fetched when first asked for, since the engine is 3 MB.
 * Undefined until then, and wherever they can't be had.
 */
export function useSkia(): typeof drawings | undefined {
  const { data } = useQuery({
    queryKey: ["skia"],
    queryFn: load,
    networkMode: "offlineFirst",
    staleTime: Infinity,
    structuralSharing: false,
    meta: { persist: false },
  });
  return data ?? undefined;
}
