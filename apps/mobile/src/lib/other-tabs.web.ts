/** Reports the AsyncStorage key that another tab changed, or null when it cleared them all. */
export function onStorageChange(listener: (key: string | null) => void): () => void {
  const report = (event: StorageEvent): void => listener(event.key);
  window.addEventListener("storage", report);
  return () => window.removeEventListener("storage", report);
}
