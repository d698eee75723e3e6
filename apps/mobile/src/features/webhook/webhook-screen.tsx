import type { Page } from "@fingerpost/rules/page";
import { askOwner, featureRefusal } from "@fingerpost/rules/plans";
import { hasRight } from "@fingerpost/rules/rights";
import { EmptyState, Screen, Skeleton } from "@fingerpost/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { usePage } from "../../lib/edits/use-page";
import { goBack } from "../../lib/go-back";
import { usePageId } from "../../lib/page-id";
import { QueryView } from "../../lib/query-view";
import { useUser } from "../../lib/session";
import { AddressSheet } from "./address-sheet";
import { DeliveryRows } from "./delivery-rows";
import { useWebhook } from "./queries";
import { SecretRows } from "./secret-rows";
import { TestDelivery } from "./test-delivery";

const PURPOSE = { icon: "webhook", title: "Send form answers to your own tools" } as const;
const SKELETON = <Skeleton shape="card" count={2} />;

export function WebhookScreen(): ReactNode {
  const pageId = usePageId();
  const query = usePage(pageId);
  return (
    <Screen
      title="Webhook"
      subtitle={query.data?.title}
      onBack={() => goBack(`/pages/${pageId}/settings`)}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(page) => <WebhookOrLock page={page} />}
      </QueryView>
    </Screen>
  );
}

function WebhookOrLock({ page }: { page: Page }): ReactNode {
  const userId = useUser().id;
  if (!hasRight(page, userId, "manage")) {
    const message = "Ask the page's owner to set it up.";
    return (
      <EmptyState icon="lock" tone="neutral" title="The webhook is for owners" message={message} />
    );
  }
  const reason = featureRefusal(page.plan, "webhooks");
  if (reason === null) return <WebhookSettings pageId={page.id} />;
  if (!hasRight(page, userId, "own")) {
    return <EmptyState {...PURPOSE} message={askOwner(reason, page.ownerEmail)} />;
  }
  const onPress = (): void => router.push({ pathname: "/plan", params: { reason } });
  return <EmptyState {...PURPOSE} message={reason} action={{ label: "See plans", onPress }} />;
}

function WebhookSettings({ pageId }: { pageId: string }): ReactNode {
  const query = useWebhook(pageId);
  const [isEditing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  return (
    <>
      <QueryView query={query} skeleton={SKELETON}>
        {(webhook) =>
          webhook ? (
            <>
              <DeliveryRows pageId={pageId} webhook={webhook} onEditAddress={edit} />
              <SecretRows pageId={pageId} secret={webhook.secret} />
              <TestDelivery key={webhook.url + webhook.secret} pageId={pageId} />
            </>
          ) : (
            <EmptyState
              {...PURPOSE}
              message="Each new response is posted to an address that you choose, such as one from Zapier, Make or n8n."
              action={{ label: "Add an address", icon: "plus", onPress: edit }}
            />
          )
        }
      </QueryView>
      {isEditing && (
        <AddressSheet pageId={pageId} webhook={query.data} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
