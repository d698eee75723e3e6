/** On a phone the app runs once, so nothing else changes its storage. */
export function onStorageChange(_listener: (key: string | null) => void): () => void {
  return () => {};
}
