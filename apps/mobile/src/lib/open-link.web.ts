/** In a new tab, where expo-linking would replace the app. */
export async function openLink(url: string): Promise<void> {
  window.open(url, "_blank", "noreferrer");
}
