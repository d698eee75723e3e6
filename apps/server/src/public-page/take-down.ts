import type { Queries } from "@fingerpost/database/connection";
import { users } from "@fingerpost/database/schema/accounts";
import { pages } from "@fingerpost/database/schema/pages";
import { idSchema } from "@fingerpost/rules/ids";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { queueMail } from "../mail/queue";
import { tiePicturesTo } from "../media/uses";
import type { PageRow } from "../pages/rows";
import { lockPage, raiseVersion } from "../pages/versions";
import { StartError } from "../start-error";

export type Operator = Pick<Context, "db" | "settings" | "now">;

/** `name` is a page's link, slug or id. */
async function lockNamedPage(
  transaction: Queries,
  name: string,
): Promise<PageRow & { ownerEmail: string }> {
  const key =
    /[^/]*(?=\/?$)/.exec(
      name
        .trim()
        .toLowerCase()
        .replace(/[?#].*/, ""),
    )?.[0] ?? "";
  const [found] = await transaction
    .select({ id: pages.id, ownerEmail: users.email })
    .from(pages)
    .innerJoin(users, eq(users.id, pages.ownerId))
    .where(eq(idSchema.safeParse(key).success ? pages.id : pages.slug, key));
  if (!found) throw new StartError(`No page has the link, slug or id "${name}".`);
  return { ...(await lockPage(transaction, found.id)), ...found };
}

/** Unpublishes a page, bars it from being published and tells its owner. Gives what happened. */
export function takeDown({ db, settings, now }: Operator, name: string): Promise<string> {
  return db.transaction(async (transaction) => {
    const { id, slug, status, takenDownAt, ownerEmail } = await lockNamedPage(transaction, name);
    if (takenDownAt) return `/${slug} was already taken down.`;
    await raiseVersion(
      transaction,
      { pageId: id },
      { takenDownAt: now(), status: status === "draft" ? status : "unpublished" },
    );
    await tiePicturesTo(transaction, id);
    await queueMail(transaction, {
      to: ownerEmail,
      replyTo: settings.REPORT_EMAIL,
      subject: `Your page /${slug} was taken down`,
      text: `${settings.PUBLIC_URL}/${slug} is no longer shown to visitors, and can't be published. Nothing on it was deleted.\n\nIf this is a mistake, reply to this mail.`,
    });
    return `/${slug} is taken down, and its owner will be told by mail.`;
  });
}

export function liftTakeDown({ db, settings }: Operator, name: string): Promise<string> {
  return db.transaction(async (transaction) => {
    const { id, slug, takenDownAt, ownerEmail } = await lockNamedPage(transaction, name);
    if (!takenDownAt) return `/${slug} is not taken down.`;
    await raiseVersion(transaction, { pageId: id }, { takenDownAt: null });
    await queueMail(transaction, {
      to: ownerEmail,
      subject: `You can publish /${slug} again`,
      text: `Open the page in Fingerpost and tap Publish to bring ${settings.PUBLIC_URL}/${slug} back.`,
    });
    return `/${slug} can be published again, and its owner will be told by mail.`;
  });
}
