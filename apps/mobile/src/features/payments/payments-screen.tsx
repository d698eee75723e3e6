import { Screen, Skeleton, Text } from "@fingerpost/ui";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { goBack } from "../../lib/go-back";
import { QueryView } from "../../lib/query-view";
import { useOnlyEdits } from "../account/use-only-edits";
import { AccountStatus } from "./account-status";
import { DisconnectButton } from "./disconnect-button";
import { KeysForm } from "./keys-form";
import { ProviderWebhook } from "./provider-webhook";
import { usePayments } from "./queries";

export function PaymentsScreen(): ReactNode {
  const payments = usePayments();
  if (useOnlyEdits()) return <Redirect href="/account" />;
  return (
    <Screen title="Payments" onBack={() => goBack("/account")}>
      <QueryView query={payments} skeleton={<Skeleton shape="card" count={2} />}>
        {(account) => (
          <>
            {account ? (
              <AccountStatus account={account} />
            ) : (
              <Text tone="muted">
                Connect your own Razorpay account to sell on your pages. Buyers pay you directly,
                and Fingerpost takes no share.
              </Text>
            )}
            {account?.status === "active" && <ProviderWebhook {...account.webhook} />}
            {(!account || account.status === "failed") && <KeysForm />}
            {account && <DisconnectButton />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
