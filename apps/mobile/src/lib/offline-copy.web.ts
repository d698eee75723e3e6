/** The copy is fetched once the first screen has had the connection to itself. */
const DELAY_MS = 2_000;

export function keepOfflineCopy(): void {
  const scope = process.env.EXPO_BASE_URL;
  if (!("serviceWorker" in navigator)) return;
  setTimeout(() => {
    // A browser may refuse, in a private window say. The app then opens online only.
    navigator.serviceWorker.register(`${scope}/service-worker.js`, { scope }).catch(() => {});
  }, DELAY_MS);
}
