import { type PictureWidth, sizedPictureUrl } from "@fingerpost/rules/media";
import { skipToken, useQuery, type UseQueryOptions } from "@tanstack/react-query";

import { useServices } from "../../lib/services";
import { keptPictureUri } from "./picture-store";

/** The device's own copy of a picture, or null when only the server has it. */
export function keptPictureQuery(
  address: string | null | undefined,
): UseQueryOptions<string | null> {
  return {
    queryKey: ["kept-picture", address],
    queryFn: address ? () => keptPictureUri(address) : skipToken,
    networkMode: "always",
    staleTime: Infinity,
    meta: { persist: false },
  };
}

/** Where the app can load a picture from, whether or not it has been uploaded yet. */
export function usePictureUri(
  address: string | null | undefined,
  width: PictureWidth = 192,
): string | undefined {
  const { apiUrl } = useServices();
  const kept = useQuery(keptPictureQuery(address));
  if (!address || kept.isPending) return undefined;
  return kept.data ?? sizedPictureUrl(apiUrl + address, width);
}
