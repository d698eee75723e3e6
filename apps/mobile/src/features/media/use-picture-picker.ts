import { confirm } from "@fingerpost/ui";
import { useQueryClient } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import { useState } from "react";

import { pickPicture } from "./pick-picture";
import { keptPictureQuery } from "./use-picture-uri";

const ASK_FOR_ACCESS = {
  title: "Allow access to your photos",
  message: "Fingerpost can't open your photo library. Turn on photo access in Settings.",
  confirmLabel: "Open Settings",
  cancelLabel: "Not now",
};

interface PicturePicker {
  pick(): Promise<void>;
  isPreparing: boolean;
  /** Why the last file chosen can't be used. */
  refusal: string | undefined;
}

export function usePicturePicker(
  square: boolean,
  onPicked: (address: string) => void,
): PicturePicker {
  const client = useQueryClient();
  const [isPreparing, setPreparing] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  async function pick(): Promise<void> {
    setRefusal(undefined);
    const picked = await pickPicture({ square, onChosen: () => setPreparing(true) });
    if (picked.outcome === "kept") {
      // Read now, since the copy leaves the device as soon as its edit is sent.
      await client.prefetchQuery(keptPictureQuery(picked.address));
      onPicked(picked.address);
    }
    setPreparing(false);
    if (picked.outcome === "refused") setRefusal(picked.reason);
    if (picked.outcome === "denied" && (await confirm(ASK_FOR_ACCESS))) await openSettings();
  }

  return { pick, isPreparing, refusal };
}
