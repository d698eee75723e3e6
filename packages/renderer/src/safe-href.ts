/** Preact passes any address through, and the preview shows ones that nothing has checked yet. */
export function safeHref(url: string | null | undefined): string | undefined {
  return url && /^(https?:\/\/|mailto:|tel:)/i.test(url) ? url : undefined;
}
