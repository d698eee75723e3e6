import type { Design } from "@fingerpost/rules/design/choices";
import type { VisiblePage } from "@fingerpost/rules/visibility";

/** What a page's card shows of it. */
export type Identity = Pick<VisiblePage, "title" | "bio" | "avatarUrl"> &
  Omit<Design, "layout"> & { url: string };

export function identityOf(page: VisiblePage, url: string): Identity {
  const { title, bio, avatarUrl, theme, font, background } = page;
  return { title, bio, avatarUrl, theme, font, background, url };
}
