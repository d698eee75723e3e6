import { randomUUID } from "node:crypto";

import type { Membership } from "@fingerpost/contract/routes/team";

import { type Handlers, perStore } from "./core/state";

const membersIn = perStore(() => new Map<string, Membership>());

export const handlers: Handlers = {
  getTeam: ({ state, page }) => ({
    ownerEmail: state.users.get(page.ownerId)!.email,
    members: [...membersIn(state).values()].filter(({ pageId }) => pageId === page.id),
  }),
  inviteMember({ state, page, body: { email, role } }) {
    const id = randomUUID();
    const member = {
      id,
      pageId: page.id,
      userId: null,
      inviteEmail: email,
      role,
      status: "invited",
    } as const;
    membersIn(state).set(id, member);
    return member;
  },
  changeMember: ({ state, params, body }) =>
    Object.assign(membersIn(state).get(params.memberId)!, body),
  resendInvitation() {},
  revokeMember: ({ state, params }) => void membersIn(state).delete(params.memberId),
  leavePage: ({ state, page, user }) => void state.pages.get(page.id)!.members.delete(user.id),
};
