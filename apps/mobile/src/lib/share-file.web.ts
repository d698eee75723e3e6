import { BYTE_ORDER_MARK } from "@fingerpost/rules/csv";
import { MINUTE_MS } from "@fingerpost/rules/time";

function download(name: string, content: BlobPart, type: string): void {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  // Safari reads the address only once the person has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

export async function shareCsv(name: string, lines: string): Promise<void> {
  download(name, BYTE_ORDER_MARK + lines, "text/csv");
}

export async function sharePng(name: string, base64: string): Promise<void> {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  download(name, bytes, "image/png");
}
