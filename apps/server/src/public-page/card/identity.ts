import type { Design } from "@fingerpost/rules/design/choices";
import type { VisiblePage } from "@fingerpost/rules/visibility";

import { fingerprintOf } from "../fingerprint";

/** What a page's card shows of it. */
export type Identity = Pick<VisiblePage, "title" | "bio" | "avatarUrl"> &
  Omit<Design, "layout"> & { url: string };

export function identityOf(page: VisiblePage, url: string): Identity {
  const { title, bio, avatarUrl, theme, font, background } = page;
  return { title, bio, avatarUrl, theme, font, background, url };
}

/** Goes in the card's address, since chat apps keep a picture for as long as that stays the same. */
export function cardVersion(identity: Identity): string {
  return fingerprintOf(JSON.stringify(identity));
}
