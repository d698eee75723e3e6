/** Only a browser has a window to name. */
export function useWindowTitle(_pageId: string): void {}
