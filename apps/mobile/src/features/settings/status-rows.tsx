import type { Page } from "@fingerpost/rules/page";
import { hasRight } from "@fingerpost/rules/rights";
import { SLUG_HOLD_DAYS } from "@fingerpost/rules/slugs";
import { confirm, Group, type IconName, ListRow, Spinner } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { useOnline } from "../../lib/online";
import { useUser } from "../../lib/session";
import { usePublish } from "../editor/use-publish";
import { usePartWith, useUnpublish } from "./mutations";

/** Publishing, unpublishing, deleting and leaving, each for those who may. */
export function StatusRows({ page }: { page: Page }): ReactNode {
  const userId = useUser().id;
  const online = useOnline();
  const mayManage = hasRight(page, userId, "manage");
  const { publish, isPublishing } = usePublish(page.id);
  const unpublish = useUnpublish(page.id);
  const remove = usePartWith(page.id, "deletePage");
  const leave = usePartWith(page.id, "leavePage");

  return (
    <Group footer={online ? undefined : "Connect to change these settings."}>
      {mayManage && page.status !== "published" && (
        <ListRow
          icon="rocket"
          title="Publish"
          subtitle="Show it to visitors"
          trailing={isPublishing ? <Spinner /> : null}
          disabled={!online || isPublishing}
          onPress={publish}
        />
      )}
      {mayManage && page.status === "published" && (
        <AskingRow
          icon="eye-off"
          title="Unpublish"
          subtitle="Hide it from visitors; nothing is lost"
          question="Unpublish this page?"
          consequence="Visitors will find nothing at its link until you publish it again."
          mutation={unpublish}
        />
      )}
      {hasRight(page, userId, "own") ? (
        <AskingRow
          danger
          icon="trash-2"
          title="Delete page"
          question={`Delete “${page.title}”?`}
          consequence={`Its blocks, pictures, stats, contacts and list of sales go for good, and upcoming bookings are cancelled. The slug /${page.slug} stays yours for ${SLUG_HOLD_DAYS} days; then anyone can take it.`}
          mutation={remove}
        />
      ) : (
        <AskingRow
          danger
          icon="log-out"
          title="Leave page"
          question={`Leave “${page.title}”?`}
          consequence="You will need a new invitation to work on it again."
          mutation={leave}
        />
      )}
    </Group>
  );
}

interface AskingRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  danger?: boolean;
  question: string;
  consequence: string;
  mutation: { mutate: () => void; isPending: boolean };
}

function AskingRow({ question, consequence, mutation, ...row }: AskingRowProps): ReactNode {
  const online = useOnline();

  async function ask(): Promise<void> {
    const { title: confirmLabel, danger } = row;
    if (await confirm({ title: question, message: consequence, confirmLabel, danger })) {
      mutation.mutate();
    }
  }

  return (
    <ListRow
      {...row}
      trailing={mutation.isPending ? <Spinner /> : null}
      disabled={!online || mutation.isPending}
      onPress={ask}
    />
  );
}
