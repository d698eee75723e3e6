import { lineSchema } from "./text";

const MIN_SLUG_CHARACTERS = 3;
const MAX_SLUG_CHARACTERS = 30;
export const SLUG_HOLD_DAYS = 30;

/** Every top-level route, and words that would pass for our own. */
const RESERVED_SLUGS = new Set(
  `about abuse account admin api app assets auth billing bookings cards dev docs events favicon
  fingerpost fonts health help legal login logout media openapi orders pages payments plan plans
  pricing privacy receipts report reports robots security settings sign-in sign-up signin signup
  sitemap static status submissions support terms webhooks www`.split(/\s+/),
);

export const slugSchema = lineSchema({ label: "Slug", max: MAX_SLUG_CHARACTERS })
  .toLowerCase()
  .regex(/^[a-z\d-]*$/, { error: "Use only letters a–z, digits and hyphens", abort: true })
  .min(MIN_SLUG_CHARACTERS, `Slug needs at least ${MIN_SLUG_CHARACTERS} characters`)
  .refine((slug) => !RESERVED_SLUGS.has(slug), "That slug is reserved");

/** A valid slug for a title, or "" when the title has no Latin letter or digit. */
export function suggestSlug(title: string): string {
  const words = title
    .normalize("NFKD")
    .replace(/[\p{M}'’]/gu, "")
    .toLowerCase()
    .match(/[a-z\d]+/g);
  if (!words) return "";
  const slug = words.join("-").slice(0, MAX_SLUG_CHARACTERS).replace(/-$/, "");
  return slugSchema.safeParse(slug).success ? slug : `${slug}-page`;
}
