import type { Call } from "@fingerpost/contract/client";
import type { RouteName } from "@fingerpost/contract/table";

import { checkedApi } from "./checked-api";
import { plainPicture } from "./pictures";
import type { Scene } from "./scene";
import { link, uniqueName } from "./server";
import { product } from "./shop";
import { newAddress, signInSteps } from "./sign-in";

/** Each may do all that those before may. The holder is the account whose page it is. */
export const CALLERS = {
  signedOut: async ({ holder, server }: Scene) => ({ ...holder, api: server.api }),
  stranger: (scene: Scene) => scene.stranger(),
  revoked: (scene: Scene) => scene.member("owner", "revoked"),
  editor: (scene: Scene) => scene.member("editor"),
  owner: (scene: Scene) => scene.member("owner"),
  holder: async (scene: Scene) => scene.holder,
};
export type Caller = keyof typeof CALLERS;

interface Entry {
  /** The first of the callers to be let in. */
  from: Caller;
  /** Prepares a call that succeeds for whoever is let in. */
  input?: (scene: Scene, caller: Scene["holder"]) => Call | Promise<Call>;
  holderGets?: string;
  needsRecentSignIn?: true;
  /** What another page's holder gets for this page's ids in the input. For ones in the path, 404 by default. */
  foreignGets?: string;
}

export const OK = "success";
export const NOT_FOUND = "404 not_found";

const sends = (body: unknown) => () => ({ body });

async function upload(pageId?: string) {
  const picture = new Blob([await plainPicture(800, 600).png().toBuffer()]);
  const body = new FormData();
  if (pageId) body.append("pageId", pageId);
  body.append("file", picture, "me.png");
  return { body };
}

const PHONE = { phone: "+447700900123" };
const newLogin = () => ({ body: { email: newAddress(), password: "a long password" } });
const newKeys = () => ({ body: { keyId: `rzp_test_${uniqueName()}`, keySecret: "a-test-secret" } });

/** Stated here, not read from the contract, so that a wrong `access` there fails. */
const ENTRIES: Record<RouteName, Entry | Entry[]> = {
  getSignInOptions: { from: "signedOut" },
  signUp: { from: "signedOut", input: newLogin },
  signIn: {
    from: "signedOut",
    async input({ server }) {
      const { email, password } = await server.signUp();
      return { body: { email, password } };
    },
  },
  resetPassword: { from: "signedOut", input: newLogin },
  submitCode: {
    from: "signedOut",
    input: async ({ server }) => ({
      body: await signInSteps(server).answerTo(await server.api.signUp(newLogin())),
    }),
  },
  resendCode: {
    from: "signedOut",
    input: async ({ server }) => ({ body: await server.api.signUp(newLogin()) }),
  },
  countEvent: {
    from: "signedOut",
    input: ({ ids }) => ({ body: { pageId: ids.id, kind: "view" } }),
  },
  submitForm: {
    from: "signedOut",
    input: ({ ids }) => ({
      body: { pageId: ids.id, blockId: ids.blockId, values: { email: newAddress() } },
    }),
  },
  createOrder: {
    from: "signedOut",
    async input({ holder: { api }, ids }) {
      await api.connectPayments(newKeys());
      const block = await api.addBlock({ params: ids, body: product });
      return { body: { blockId: block.id, email: newAddress() } };
    },
  },
  createBooking: { from: "signedOut", input: (scene) => scene.bookingAt("20:00") },

  signOut: { from: "stranger" },
  getAccount: { from: "stranger" },
  getSecurity: { from: "stranger" },
  changeAccount: {
    from: "stranger",
    needsRecentSignIn: true,
    input: sends({ twoStepEnabled: true }),
  },
  changePassword: {
    from: "stranger",
    needsRecentSignIn: true,
    input: sends({ password: "a new password" }),
  },
  addPhone: { from: "stranger", needsRecentSignIn: true, input: sends(PHONE) },
  confirmPhone: {
    from: "stranger",
    async input({ server }, { token }) {
      const { challenge } = await checkedApi(server.url, token).addPhone({ body: PHONE });
      return { body: { challenge, code: await server.standIns.mail.lastCode(PHONE.phone) } };
    },
  },
  removePhone: { from: "stranger", needsRecentSignIn: true },
  deleteAccount: { from: "stranger", needsRecentSignIn: true },
  submitReceipt: {
    from: "stranger",
    input: async ({ server }, { user }) => ({
      body: await server.standIns.plans.buy(user.id, "premium", "apple"),
    }),
  },
  getPlanNotice: { from: "stranger" },
  dismissPlanNotice: { from: "stranger" },
  getPayments: { from: "stranger" },
  connectPayments: { from: "stranger", input: newKeys },
  disconnectPayments: { from: "stranger" },
  listPages: { from: "stranger" },
  createPage: { from: "stranger", input: () => ({ body: { title: "A", slug: uniqueName() } }) },
  uploadPicture: [
    { from: "stranger", input: () => upload() },
    { from: "editor", input: ({ ids: { id } }) => upload(id), foreignGets: NOT_FOUND },
  ],

  getPage: { from: "editor" },
  getPageVersion: { from: "editor" },
  changePage: [
    { from: "editor", input: sends({ bio: "New", layout: "grid" }) },
    { from: "owner", input: () => ({ body: { slug: uniqueName() } }) },
    { from: "owner", input: sends({ timeZone: "Asia/Kolkata" }) },
  ],
  addBlock: [
    { from: "editor", input: sends(link("New")) },
    {
      from: "editor",
      input: ({ ids: { blockId } }) => ({ body: { ...link("New"), id: blockId } }),
      foreignGets: "409 id_in_use",
    },
  ],
  changeBlock: { from: "editor", input: sends({ hidden: true }) },
  moveBlocks: {
    from: "editor",
    input: ({ ids: { blockId } }) => ({ body: { places: { [blockId]: "az" } } }),
    foreignGets: OK,
  },
  getStats: { from: "editor" },
  listMoves: { from: "editor" },
  getBlockStats: { from: "editor" },
  listContactForms: { from: "editor" },
  listContacts: {
    from: "editor",
    input: ({ ids: { blockId } }) => ({ query: { blockId } }),
    foreignGets: OK,
  },
  exportContacts: {
    from: "editor",
    input: ({ ids: { blockId } }) => ({ query: { blockId } }),
    foreignGets: OK,
  },
  getTakenTimes: { from: "editor" },
  suggest: {
    from: "editor",
    input: ({ ids: { id } }) => ({ body: { pageId: id, kind: "bio", prompt: "Pottery" } }),
    foreignGets: NOT_FOUND,
  },
  leavePage: { from: "editor", holderGets: "409 own_page" },

  publishPage: { from: "owner" },
  unpublishPage: { from: "owner" },
  markPageShared: { from: "owner" },
  // Deleting what is not there succeeds, and deletes nothing.
  deleteContact: { from: "owner", foreignGets: OK },
  getWebhook: { from: "owner" },
  saveWebhook: {
    from: "owner",
    input: ({ webhookUrl }) => ({ body: { url: webhookUrl, active: false } }),
  },
  replaceWebhookSecret: { from: "owner" },
  testWebhook: { from: "owner" },
  listOrders: { from: "owner" },
  listBookings: { from: "owner" },
  cancelBooking: { from: "owner" },
  getTeam: { from: "owner" },
  inviteMember: { from: "owner", input: sends({ email: newAddress(), role: "owner" }) },
  changeMember: { from: "owner", input: sends({ role: "owner" }) },
  resendInvitation: { from: "owner" },
  revokeMember: { from: "owner" },

  deletePage: { from: "holder" },
};

export const CASES = Object.entries(ENTRIES).flatMap(([name, entries]) =>
  [entries].flat().map((entry) => ({ ...entry, name: name as RouteName })),
);
export type Case = (typeof CASES)[number];

/** Does whatever must come first, and gives the function that makes the call. */
export async function prepareCall(
  caller: Scene["holder"],
  { name, input }: Case,
  scene: Scene,
  pageId = scene.ids.id,
) {
  const call = { ...(await input?.(scene, caller)), params: { ...scene.ids, id: pageId } };
  return (): Promise<unknown> => caller.api[name](call as never);
}
