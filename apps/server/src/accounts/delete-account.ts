import { challenges, logins, users } from "@fingerpost/database/schema/accounts";
import { paymentAccounts } from "@fingerpost/database/schema/selling";
import { memberships } from "@fingerpost/database/schema/team";
import { and, eq } from "drizzle-orm";

import type { Context } from "../context";
import { queueJob } from "../jobs/job";
import { queueMail } from "../mail/queue";
import { removePages } from "../pages/delete-pages";
import { lockAccount } from "../pages/versions";
import { windUpSales } from "../selling/wind-up";
import { revokeAppleGrant } from "./apple";
import type { Caller } from "./authenticate";

const DELETED = "Your Fingerpost account was deleted, with its pages, contacts and stats.";
const CANCEL_IN_STORE =
  "If you bought a plan, cancel it in the App Store or Google Play. The store keeps billing until you do.";
const REVOKE_BY_HAND =
  'To finish, remove Fingerpost under "Sign in with Apple" in your Apple Account\'s settings.';

/** Foreign keys take the account's other rows with it. */
export async function deleteAccount(context: Context, { userId, email }: Caller): Promise<void> {
  await windUpSales(context, userId);
  await context.db.transaction(async (transaction) => {
    await lockAccount(transaction, userId);
    // Ahead of the pages, so that a booking paid a moment ago is promised no refund from us.
    await transaction.delete(paymentAccounts).where(eq(paymentAccounts.userId, userId));
    await removePages(context, transaction, { ownerId: userId });
    const appleLogins = await transaction
      .select({ sealedGrant: logins.refreshToken })
      .from(logins)
      .where(and(eq(logins.userId, userId), eq(logins.providerId, "apple")));
    await transaction.delete(users).where(eq(users.id, userId));
    await transaction.delete(memberships).where(eq(memberships.inviteEmail, email));
    await transaction.delete(challenges).where(eq(challenges.email, email));

    const paragraphs = [DELETED, CANCEL_IN_STORE];
    for (const { sealedGrant } of appleLogins) {
      if (sealedGrant) await queueJob(transaction, revokeAppleGrant, { sealedGrant });
      else paragraphs.push(REVOKE_BY_HAND);
    }
    await queueMail(transaction, {
      to: email,
      subject: "Your Fingerpost account was deleted",
      text: paragraphs.join("\n\n"),
    });
  });
}
