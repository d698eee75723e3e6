import type { Api } from "@fingerpost/contract/client";
import type { Edit } from "@fingerpost/rules/edits";
import { pictureId, picturesIn } from "@fingerpost/rules/media";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { dropPicture, keptPictureForm } from "./picture-store";

export type Upload =
  | { status: "sending"; share: number }
  | { status: "failed"; error: unknown }
  | { status: "sent" };

const useUploads = create<Partial<Record<string, Upload>>>(() => ({}));
const underWay = new Map<string, Promise<void>>();

export function useUpload(address: string | null | undefined): Upload | undefined {
  return useUploads((uploads) => (address ? uploads[address] : undefined));
}

/** Which of these pictures this device has finished sending. */
export function useSentPictures(addresses: string[]): string[] {
  return useUploads(
    useShallow((uploads) => addresses.filter((address) => uploads[address]?.status === "sent")),
  );
}

async function send(api: Api, pageId: string, address: string): Promise<void> {
  if (useUploads.getState()[address]?.status === "sent") return;
  const body = await keptPictureForm(address);
  if (!body) return;
  body.append("id", pictureId(address) ?? "");
  body.append("pageId", pageId);

  const note = (upload: Upload): void => useUploads.setState({ [address]: upload });
  note({ status: "sending", share: 0 });
  try {
    await api.uploadPicture({ body, onProgress: (share) => note({ status: "sending", share }) });
    note({ status: "sent" });
  } catch (error) {
    note({ status: "failed", error });
    throw error;
  }
}

/** Uploads a picture that only this device has. A form and the edit queue share one attempt. */
export function uploadPicture(api: Api, pageId: string, address: string): Promise<void> {
  const attempt =
    underWay.get(address) ?? send(api, pageId, address).finally(() => underWay.delete(address));
  underWay.set(address, attempt);
  return attempt;
}

/**
 * Gives the server every picture that an edit uses. The device's copy goes only now: the server
 * clears a picture that nothing uses, and the edit may have waited offline for weeks.
 */
export async function uploadPicturesOf(api: Api, pageId: string, edit: Edit): Promise<void> {
  for (const address of picturesIn(edit)) {
    await uploadPicture(api, pageId, address);
    await dropPicture(address);
  }
}
