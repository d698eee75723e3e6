import type { Membership } from "@fingerpost/contract/routes/team";
import { initialOf } from "@fingerpost/rules/text";
import { Avatar, confirm, IconButton, ListRow, Menu, type MenuItem, toast } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

import { useApi } from "../../lib/api";
import { useUser } from "../../lib/session";
import { useTeamChange } from "./queries";
import { ROLE_WORDS } from "./roles";

interface PersonProps {
  email: string;
  standing: string;
  /** What can be done about this person. People leave a page from its Settings. */
  children?: ReactNode;
}

export function PersonRow({ email, standing, children }: PersonProps): ReactNode {
  const isSelf = useUser().email === email;
  return (
    <ListRow
      leading={<Avatar size="sm" initial={initialOf(email)} seed={email} />}
      title={email}
      subtitle={isSelf ? `${standing} · You` : standing}
      trailing={!isSelf && children}
    />
  );
}

function useMemberActions({ id, pageId, inviteEmail, role, status }: Membership): MenuItem[] {
  const api = useApi();
  const { mutate: change } = useTeamChange({
    mutationFn: (call: () => Promise<unknown>) => call(),
  });
  const params = { id: pageId, memberId: id };
  const otherRole = role === "owner" ? "editor" : "owner";
  const revoke = status === "invited" ? "Revoke invitation" : "Revoke access";

  async function askToRevoke(): Promise<void> {
    const message = `${inviteEmail} won't be able to open this page.`;
    if (await confirm({ title: `${revoke}?`, message, confirmLabel: revoke, danger: true })) {
      change(() => api.revokeMember({ params }));
    }
  }

  const resend: MenuItem = {
    icon: "send",
    label: "Resend invitation",
    onPress: () =>
      change(() => api.resendInvitation({ params }), {
        onSuccess: () => toast("Invitation sent again", { tone: "success" }),
      }),
  };
  return [
    ...(status === "invited" ? [resend] : []),
    {
      icon: otherRole === "owner" ? "crown" : "pencil",
      label: `Make ${otherRole}`,
      detail: ROLE_WORDS[otherRole].can,
      onPress: () => change(() => api.changeMember({ params, body: { role: otherRole } })),
    },
    { icon: "ban", label: revoke, danger: true, onPress: askToRevoke },
  ];
}

export function MemberRow({ member }: { member: Membership }): ReactNode {
  const { inviteEmail, role, status } = member;
  const actions = useMemberActions(member);
  const [isOpen, setOpen] = useState(false);
  const { name } = ROLE_WORDS[role];
  return (
    <PersonRow email={inviteEmail} standing={status === "invited" ? `${name} · Invited` : name}>
      <IconButton
        icon="ellipsis-vertical"
        label={`Manage ${inviteEmail}`}
        onPress={() => setOpen(true)}
      />
      <Menu
        open={isOpen}
        title={inviteEmail}
        items={actions}
        onRequestClose={() => setOpen(false)}
      />
    </PersonRow>
  );
}
