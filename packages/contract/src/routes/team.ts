import { invitationSchema } from "@fingerpost/rules/accounts";
import { idSchema } from "@fingerpost/rules/ids";
import { ROLES } from "@fingerpost/rules/rights";
import * as z from "zod";

import { defineRoutes } from "../route";

const membershipSchema = z.object({
  id: idSchema,
  pageId: idSchema,
  userId: idSchema.nullable(),
  inviteEmail: z.string(),
  role: z.enum(ROLES),
  status: z.enum(["invited", "active", "revoked"]),
});
export type Membership = z.output<typeof membershipSchema>;

const teamSchema = z.object({ ownerEmail: z.string(), members: z.array(membershipSchema) });
export type Team = z.output<typeof teamSchema>;

export const teamRoutes = defineRoutes({
  getTeam: {
    method: "GET",
    path: "/pages/:id/members",
    summary: "A page's members and open invitations",
    access: "manage",
    response: teamSchema,
  },
  inviteMember: {
    method: "POST",
    path: "/pages/:id/members",
    summary: "Invite an address, whether or not it has an account",
    access: "manage",
    body: invitationSchema,
    response: membershipSchema,
    status: 201,
  },
  changeMember: {
    method: "PATCH",
    path: "/pages/:id/members/:memberId",
    summary: "Set a member's role",
    access: "manage",
    body: invitationSchema.pick({ role: true }),
    response: membershipSchema,
  },
  resendInvitation: {
    method: "POST",
    path: "/pages/:id/members/:memberId/resend",
    summary: "Mail an invitation again",
    access: "manage",
  },
  revokeMember: {
    method: "DELETE",
    path: "/pages/:id/members/:memberId",
    summary: "Revoke a member's access, or an invitation",
    access: "manage",
  },
  leavePage: {
    method: "POST",
    path: "/pages/:id/leave",
    summary: "Leave a page that someone else owns",
    access: "edit",
  },
});
