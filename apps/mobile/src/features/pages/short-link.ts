/** An address as people say it. */
export function withoutScheme(url: string): string {
  return url.replace(/^https?:\/\//, "");
}
