import type { Role } from "@fingerpost/rules/rights";
import { expect, test } from "vitest";

import { link, makePage } from "../support/server";
import { sharedServer } from "../support/shared-server";
import { newAddress } from "../support/sign-in";

const server = await sharedServer();
const owner = await server.signUp({ plan: "premium" });

const GONE = { status: 404, message: "Page not found" };

async function teamPage(title = "Studio") {
  const params = { id: (await makePage(owner.api, { title, blocks: ["A"] })).id };
  return {
    params,
    invite: (email: string, role: Role = "editor") =>
      owner.api.inviteMember({ params, body: { email, role } }),
    members: async () => (await owner.api.getTeam({ params })).members,
  };
}

test("an address without an account joins by signing up, and sees that page alone", async () => {
  const { params, invite, members } = await teamPage('Café "Ünï"');
  await teamPage();
  const email = newAddress();
  expect(await invite(` ${email.toUpperCase()} `)).toMatchObject({
    inviteEmail: email,
    status: "invited",
  });
  const [invitation] = await server.standIns.mail.sentTo(email);
  expect(invitation?.text).toContain(`${owner.email} invited you to work on the page "Café "Ünï""`);
  expect(invitation?.text).toContain(`${server.url}/app/pages/${params.id}`);

  const { api, user } = await server.signUp({ email });
  expect((await api.listPages()).pages).toMatchObject([{ ...params, role: "editor" }]);
  expect(await members()).toMatchObject([{ status: "active", userId: user.id }]);
  await api.addBlock({ params, body: link("B") });
  expect(await makePage(api), "a shared page uses none of the allowance").toHaveProperty("id");
});

test("an invitation shows nothing of an existing account until that account is used", async () => {
  const { params, invite, members } = await teamPage();
  const editor = await server.signUp();
  await editor.api.getAccount();
  await invite(editor.email);
  expect(await members()).toMatchObject([{ status: "invited", userId: null }]);
  expect(await editor.api.getPage({ params })).toMatchObject({ role: "editor" });
});

test("a sign-up that is never confirmed joins nothing", async () => {
  const { invite, members } = await teamPage();
  const { inviteEmail: email } = await invite(newAddress());
  await server.api.signUp({ body: { email, password: "the stranger's password" } });
  expect(await members()).toMatchObject([{ status: "invited" }]);
});

test("a new role holds from the next request, and raises the page's version", async () => {
  const { params, invite } = await teamPage();
  const { api, email } = await server.signUp();
  const member = { ...params, memberId: (await invite(email)).id };
  const before = await api.getPageVersion({ params });

  await owner.api.changeMember({ params: member, body: { role: "owner" } });
  expect((await api.getPageVersion({ params })).version).toBeGreaterThan(before.version);
  expect(await api.publishPage({ params })).toMatchObject({ role: "owner" });
  await owner.api.changeMember({ params: member, body: { role: "editor" } });
  await expect(api.unpublishPage({ params })).rejects.toMatchObject({ code: "forbidden" });
});

test("revoking holds from the next request, until a new invitation", async () => {
  const { params, invite, members } = await teamPage();
  const { api, email } = await server.signUp();
  const member = { ...params, memberId: (await invite(email, "owner")).id };
  await api.getPage({ params });

  await owner.api.revokeMember({ params: member });
  await expect(api.getPage({ params })).rejects.toMatchObject(GONE);
  expect((await api.listPages()).pages).toEqual([]);
  expect(await members()).toEqual([]);
  await invite(email);
  expect(await api.getPage({ params })).toMatchObject({ role: "editor" });
});

test("an invitation can be resent, but once revoked it can be neither resent nor accepted", async () => {
  const { params, invite } = await teamPage();
  const email = newAddress();
  const member = { params: { ...params, memberId: (await invite(email)).id } };
  await owner.api.resendInvitation(member);
  expect(await server.standIns.mail.sentTo(email)).toHaveLength(2);

  await owner.api.revokeMember(member);
  await expect(owner.api.resendInvitation(member)).rejects.toThrow("Invitation not found");
  await expect((await server.signUp({ email })).api.getPage({ params })).rejects.toMatchObject(
    GONE,
  );
});

test("a member can leave, and the page's own account can't", async () => {
  const { params, invite, members } = await teamPage();
  const { api, email } = await server.signUp();
  await invite(email);
  const staying = await invite(newAddress());
  await api.leavePage({ params });
  await expect(api.getPage({ params })).rejects.toMatchObject(GONE);
  expect(await members()).toEqual([staying]);
  await expect(owner.api.leavePage({ params })).rejects.toMatchObject({ code: "own_page" });
});

test("nobody is on a team twice, and a second invitation changes no role", async () => {
  const { invite, members } = await teamPage();
  const first = await invite(newAddress());
  for (const email of [first.inviteEmail, owner.email]) {
    await expect(invite(email, "owner")).rejects.toMatchObject({
      status: 409,
      code: "already_member",
    });
  }
  expect(await members()).toEqual([first]);
});

test("invitations can't be used to flood a mailbox", async () => {
  const { params, invite } = await teamPage();
  const member = { params: { ...params, memberId: (await invite(newAddress())).id } };
  for (let sent = 1; sent < 5; sent++) await owner.api.resendInvitation(member);
  await expect(owner.api.resendInvitation(member)).rejects.toThrow(
    "Too many invitations to this address",
  );
});

test("a page takes 50 members, however many invitations arrive together", async () => {
  const { invite, members } = await teamPage();
  const outcomes = await Promise.allSettled(Array.from({ length: 52 }, () => invite(newAddress())));
  const refusals = outcomes.flatMap((outcome) =>
    outcome.status === "rejected" ? outcome.reason.message : [],
  );
  expect(refusals).toEqual(Array(2).fill("A page can have up to 50 members"));
  expect(await members()).toHaveLength(50);
});
