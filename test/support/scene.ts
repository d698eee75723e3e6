import { users } from "@fingerpost/database/schema/accounts";
import { memberships } from "@fingerpost/database/schema/team";
import type { Role } from "@fingerpost/rules/rights";
import { openSession } from "@fingerpost/server/accounts/sessions";

import { checkedApi } from "./checked-api";
import { form } from "./forms";
import { makePage, type TestServer, uniqueName } from "./server";
import { booking, slotAt } from "./shop";
import { newAddress } from "./sign-in";

/** Skips the password and the mail, which would take most of the time of hundreds of accounts. */
async function addAccount({ context, url }: TestServer) {
  const [row] = await context.db
    .insert(users)
    .values({ email: newAddress(), plan: "premium" })
    .returning();
  const { token, user } = await openSession(context, row!);
  return { user, token, api: checkedApi(url, token) };
}

/** A published page that holds one of everything with an id. `secret` is in all that is private. */
export async function makeScene(server: TestServer, webhookUrl: string) {
  const holder = await addAccount(server);
  const { api } = holder;
  const secret = uniqueName();
  const email = `${secret}@example.com`;
  const page = await makePage(api, { blocks: [form(secret), booking()], published: true });
  const [pageId, blockId] = [page.id, page.blocks[0]!.id];
  const params = { id: pageId };

  const addMember = (fields: Omit<typeof memberships.$inferInsert, "pageId">) =>
    server.context.db
      .insert(memberships)
      .values({ ...fields, pageId })
      .returning();

  const bookingAt = (time: string) => ({
    body: {
      blockId: page.blocks[1]!.id,
      email: `${uniqueName()}.${email}`,
      name: secret,
      slotStart: slotAt(time),
    },
  });

  const [contact, booked, [invited]] = await Promise.all([
    api.submitForm({ body: { pageId, blockId, values: { email } } }),
    api.createBooking(bookingAt("18:00")),
    addMember({ inviteEmail: email, role: "editor", status: "invited" }),
  ]);
  await api.saveWebhook({ params, body: { url: webhookUrl, active: true } });

  return {
    server,
    webhookUrl,
    bookingAt,
    holder,
    secret,
    /** A value for every `:name` in the routes' paths. */
    ids: {
      id: pageId,
      blockId,
      contactId: contact.id,
      bookingId: booked.id,
      memberId: invited!.id,
    },
    stranger: () => addAccount(server),
    async member(role: Role, status: "active" | "revoked" = "active") {
      const account = await addAccount(server);
      await addMember({ userId: account.user.id, inviteEmail: account.user.email, role, status });
      return account;
    },
    /** Everything about the page that a call could change. */
    read: () =>
      Promise.all(
        [api.getPage, api.listContacts, api.listBookings, api.getTeam, api.getWebhook].map((get) =>
          get({ params }),
        ),
      ),
  };
}

export type Scene = Awaited<ReturnType<typeof makeScene>>;
