import { hasRight } from "@fingerpost/rules/rights";
import { Button, EmptyState, Group, Screen, Skeleton } from "@fingerpost/ui";
import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";

import { usePage } from "../../lib/edits/use-page";
import { goBack } from "../../lib/go-back";
import { usePageId } from "../../lib/page-id";
import { QueryView } from "../../lib/query-view";
import { useUser } from "../../lib/session";
import { InviteSheet } from "./invite-sheet";
import { MemberRow, PersonRow } from "./member-row";
import { useTeam } from "./queries";

const SKELETON = <Skeleton shape="row" count={3} />;

export function TeamScreen(): ReactNode {
  const pageId = usePageId();
  const userId = useUser().id;
  const page = usePage(pageId);
  const [isInviting, setInviting] = useState(false);

  if (page.data && !hasRight(page.data, userId, "manage")) {
    return <Redirect href={`/pages/${pageId}`} />;
  }
  return (
    <Screen
      title="Team"
      subtitle={page.data?.title}
      onBack={() => goBack(`/pages/${pageId}/settings`)}
      footer={
        page.data && (
          <Button icon="user-plus" label="Invite someone" onPress={() => setInviting(true)} />
        )
      }
    >
      <QueryView query={page} skeleton={SKELETON}>
        {() => <Members pageId={pageId} />}
      </QueryView>
      {isInviting && <InviteSheet pageId={pageId} onClose={() => setInviting(false)} />}
    </Screen>
  );
}

function Members({ pageId }: { pageId: string }): ReactNode {
  const team = useTeam(pageId);
  return (
    <QueryView query={team} skeleton={SKELETON}>
      {({ ownerEmail, members }) => (
        <>
          <Group footer="The page uses its owner's plan and payment account. Members see none of the owner's other pages.">
            <PersonRow email={ownerEmail} standing="Owns this page" />
            {members.map((member) => (
              <MemberRow key={member.id} member={member} />
            ))}
          </Group>
          {members.length === 0 && (
            <EmptyState
              icon="users"
              title="It's just you so far"
              message="Invite someone to keep this page fresh with you. They get their own sign-in."
            />
          )}
        </>
      )}
    </QueryView>
  );
}
