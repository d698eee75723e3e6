import type { Module } from "../module";
import { invite, resendInvitation } from "./invitations";
import { changeMembership, leavePage, loadTeam } from "./members";

export const teamModule: Module = {
  routes({ on }, context) {
    on("getTeam", ({ member }) => loadTeam(context, member));
    on("inviteMember", ({ caller, member, body }) => invite(context, { caller, member }, body));
    on("changeMember", ({ member, params, body }) =>
      changeMembership(context, member, params.memberId, body),
    );
    on("resendInvitation", ({ caller, member, params }) =>
      resendInvitation(context, { caller, member }, params.memberId),
    );
    on("revokeMember", async ({ member, params }) => {
      await changeMembership(context, member, params.memberId, { status: "revoked" });
    });
    on("leavePage", ({ member }) => leavePage(context, member));
  },
};
