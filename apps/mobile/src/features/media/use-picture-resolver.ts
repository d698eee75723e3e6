import { useQueries } from "@tanstack/react-query";
import { useMemo } from "react";

import { useServices } from "../../lib/services";
import { keptPictureQuery } from "./use-picture-uri";

/** Tells the renderer where each of these pictures is. Undefined until the device has looked. */
export function usePictureResolver(addresses: string[]): ((address: string) => string) | undefined {
  const { apiUrl } = useServices();
  const kept = useQueries({
    queries: addresses.map((address) => keptPictureQuery(address)),
    combine: (results) =>
      results.every(({ isPending }) => !isPending) &&
      Object.fromEntries(addresses.map((address, index) => [address, results[index]?.data])),
  });
  return useMemo(
    () => (kept ? (address) => kept[address] ?? apiUrl + address : undefined),
    [kept, apiUrl],
  );
}
