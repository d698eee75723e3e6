export const ROLES = ["owner", "editor"] as const;
export type Role = (typeof ROLES)[number];

/**
 * - `edit`: blocks, profile and design, and reading stats and contacts. Every member has it.
 * - `manage`: publishing, sharing, the slug, webhooks, sales and the team. For the role owner.
 * - `own`: deleting the page. For the account whose page it is.
 */
export type PageRight = "edit" | "manage" | "own";

export function hasRight(
  page: { role: Role; ownerId: string },
  userId: string,
  right: PageRight,
): boolean {
  if (right === "own") return page.ownerId === userId;
  return right === "edit" || page.role === "owner";
}
