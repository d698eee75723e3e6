import { isHeic, MAX_PICTURE_PIXELS, PICTURE_REFUSALS, pictureUrl } from "@fingerpost/rules/media";
import { DAY_MS } from "@fingerpost/rules/time";
import { randomUUID } from "expo-crypto";
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

import { dropPicturesKeptBefore, keepPicture } from "./picture-store";
import { shrink } from "./shrink";

/** A picture still on the device after this long belongs to a form that was never saved. */
const ABANDONED_AFTER_MS = 90 * DAY_MS;
const JPEG_QUALITY = 0.9;
const MAY_BE_TRANSPARENT = /png|gif|webp|avif|svg/;
const NO_ROOM = "There is no room on this device for that picture. Free some space and try again.";

export type Picked =
  | { outcome: "kept"; address: string }
  | { outcome: "refused"; reason: string }
  | { outcome: "denied" | "cancelled" };

async function whyUnreadable({ file }: ImagePickerAsset): Promise<string> {
  const start = new Uint8Array((await file?.slice(0, 12).arrayBuffer()) ?? new ArrayBuffer(0));
  return PICTURE_REFUSALS[isHeic(start) ? "heic" : "notAPicture"];
}

function refused(reason: string): Picked {
  return { outcome: "refused", reason };
}

async function prepare(asset: ImagePickerAsset): Promise<Picked> {
  if (asset.width * asset.height > MAX_PICTURE_PIXELS) {
    return refused(PICTURE_REFUSALS.tooManyPixels);
  }
  const format = MAY_BE_TRANSPARENT.test(asset.mimeType ?? "") ? "png" : "jpeg";
  const shrunk = await shrink(asset.uri, { format, quality: JPEG_QUALITY }).catch(() => null);
  if (!shrunk) return refused(await whyUnreadable(asset));

  const address = pictureUrl(randomUUID(), shrunk);
  try {
    await keepPicture(address, shrunk.uri);
    await dropPicturesKeptBefore(Date.now() - ABANDONED_AFTER_MS);
  } catch {
    return refused(NO_ROOM);
  }
  return { outcome: "kept", address };
}

/** Asks for a picture from the library and keeps it. `onChosen` is told when the slow part starts. */
export async function pickPicture(options: { square: boolean; onChosen(): void }): Promise<Picked> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return { outcome: "denied" };
  // A browser's picker rejects when it is handed some other kind of file.
  const result = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsEditing: options.square,
    aspect: [1, 1],
  }).catch(() => null);
  if (!result) return refused(PICTURE_REFUSALS.notAPicture);

  const asset = result.assets?.[0];
  if (!asset) return { outcome: "cancelled" };
  options.onChosen();
  return prepare(asset);
}
