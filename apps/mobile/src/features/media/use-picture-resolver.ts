import { type PictureWidth, sizedPictureUrl } from "@fingerpost/rules/media";
import { useQueries, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { useOnline } from "../../lib/online";
import { useServices } from "../../lib/services";
import { sparePictureUri } from "./spare-picture";
import { useSentPictures } from "./upload-pictures";
import { keptPictureQuery } from "./use-picture-uri";

/** About 3 MB of pictures. */
const MAX_SPARES = 60;

/** Offline, the size that the Editor's rows drew may be the only one to hand. */
function spareOf(url: string): Promise<string> {
  const sized = (width: PictureWidth): Promise<string> =>
    sparePictureUri(sizedPictureUrl(url, width));
  return sized(640).catch(() => sized(192));
}

function answersOf(results: UseQueryResult<string | null>[]): (string | null | undefined)[] {
  return results.map(({ data, isError }) => (isError ? null : data));
}

/**
 * Tells the renderer where each of these pictures is, once the device has looked for its own
 * copies. The preview's sandbox caches nothing, so the app holds spares to show offline.
 */
export function usePictureResolver(addresses: string[]): ((address: string) => string) | undefined {
  const { apiUrl } = useServices();
  const client = useQueryClient();
  const isOnline = useOnline();
  const sent = useSentPictures(addresses);
  // Making hundreds of queries afresh would slow every keystroke.
  const listed = addresses.join();
  const queries = useMemo(() => {
    const all = listed.split(",").filter(Boolean);
    return {
      kept: all.map((address) => keptPictureQuery(address)),
      spare: all.slice(0, MAX_SPARES).map((address) => ({
        queryKey: ["spare-picture", address],
        // The server may not have a picture yet of which the device keeps its own copy.
        queryFn: async () =>
          (await client.ensureQueryData(keptPictureQuery(address))) ?? spareOf(apiUrl + address),
        networkMode: "offlineFirst" as const,
        staleTime: Infinity,
        meta: { persist: false },
      })),
    };
  }, [listed, apiUrl, client]);
  const kept = useQueries({ queries: queries.kept, combine: answersOf });
  const spare = useQueries({ queries: queries.spare, combine: answersOf });

  if (kept.includes(undefined)) return undefined;
  const onDevice = new Map(
    addresses.map((address, index) => [address, kept[index] ?? (isOnline ? null : spare[index])]),
  );
  // A copy on the device is megabytes of text, which every keystroke would render again.
  if (isOnline) for (const address of sent) onDevice.delete(address);
  return (address) => onDevice.get(address) ?? apiUrl + address;
}
