import { MAX_URL_CHARACTERS } from "./limits";
import { lineSchema } from "./text";

// A colon before a port, as in "example.com:8080", starts no scheme.
const HAS_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const WEB_SCHEME = /^https?:\/\//i;

function withScheme(typed: string): string {
  return HAS_SCHEME.test(typed) ? typed : `https://${typed.replace(/^\/\//, "")}`;
}

/** The host of a web address, or "" when it has none. */
export function hostOf(url: string): string {
  try {
    return new URL(url).hostname;
  } catch {
    return "";
  }
}

function namesAHost(url: string): boolean {
  const authority = url.replace(WEB_SCHEME, "").split(/[/?#\\]/, 1)[0] ?? "";
  // "name@example.com" would parse as a login at example.com, which nobody means.
  return /^[^\s@]+$/.test(authority) && /[^.]\.[^.]|^localhost$|^\[/.test(hostOf(url));
}

/** An http or https address, kept as typed but for a missing `https://`. */
export const urlSchema = lineSchema({ label: "URL", max: MAX_URL_CHARACTERS })
  .overwrite(withScheme)
  .max(MAX_URL_CHARACTERS, { error: "URL is too long once https:// is added", abort: true })
  .regex(WEB_SCHEME, { error: "URL must start with http:// or https://", abort: true })
  .refine(namesAHost, "Enter a web address like example.com/shop");

/** An address as people say it: "example.com/shop". */
export function shortUrl(url: string): string {
  return url
    .replace(WEB_SCHEME, "")
    .replace(/^www\./i, "")
    .replace(/\/$/, "");
}
