import { Platform, Share } from "react-native";

export const hasShareSheet: boolean = true;

/** Resolves to false when the person closes the sheet without choosing, which only iOS tells. */
export async function shareLink(title: string, url: string): Promise<boolean> {
  // Android ignores `url`, and iOS would send `message` beside it.
  const { action } = await Share.share(Platform.OS === "ios" ? { url } : { title, message: url });
  return action === Share.sharedAction;
}
