import { hash } from "node:crypto";

import type { RenderedDocument } from "@fingerpost/renderer/scene";

export function hashSource(source: string): string {
  return source ? `'sha256-${hash("sha256", source, "base64")}'` : "'none'";
}

/** Lets a document use its own inline style and script, this server, and nothing else. */
export function documentHeaders({
  css,
  script,
  leadsToPayment,
}: RenderedDocument): Record<string, string> {
  const policy = [
    "default-src 'none'",
    `style-src ${hashSource(css)}`,
    `script-src ${hashSource(script)}`,
    "img-src 'self' data:",
    "font-src 'self'",
    "connect-src 'self'",
    // Browsers hold each redirect after a post to this too, and the provider's hosts are its own affair.
    `form-action ${leadsToPayment ? "*" : "'self'"}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  return {
    "content-type": "text/html; charset=utf-8",
    "content-security-policy": policy.join("; "),
  };
}
