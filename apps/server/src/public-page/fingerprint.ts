import { hash } from "node:crypto";

/** A short name for some content, the same in every process. */
export function fingerprintOf(content: string): string {
  return hash("sha256", content, "base64url").slice(0, 16);
}
