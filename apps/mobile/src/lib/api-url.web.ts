/** The server that serves the browser app is its API too. */
export function readApiUrl(): string {
  return window.location.origin;
}
