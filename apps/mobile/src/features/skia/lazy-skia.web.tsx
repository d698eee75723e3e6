import { useQuery } from "@tanstack/react-query";
import { type ComponentType, type ReactNode, useId } from "react";

/**
 * A component that draws with Skia, fetched when first shown: the engine is 3 MB, and must be
 * running before any module that uses it is evaluated. `fallback` shows until then, or for as
 * long as it can't be fetched.
 */
export function lazySkia<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props & { fallback?: ReactNode }> {
  let loaded: { Drawing: ComponentType<Props> } | undefined;

  async function loadDrawing(): Promise<typeof loaded> {
    const { startEngine } = await import("./engine.web");
    await startEngine();
    loaded = { Drawing: await load() };
    return loaded;
  }

  return function LazySkia(props) {
    const { data } = useQuery({
      queryKey: ["skia", useId()],
      queryFn: loadDrawing,
      initialData: loaded,
      networkMode: "offlineFirst",
      staleTime: Infinity,
      gcTime: 0,
      meta: { persist: false },
    });
    return data ? <data.Drawing {...props} /> : props.fallback;
  };
}
