import { PLAN_IDS, planOfProduct, PLANS } from "@fingerpost/rules/plans";
import { Banner, Grid, Screen, Spinner, Stack, Text, useIsWide } from "@fingerpost/ui";
import { format } from "date-fns/format";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { goBack } from "../../lib/go-back";
import { useOnline } from "../../lib/online";
import { useServices } from "../../lib/services";
import { useUser } from "../../lib/session";
import { useOnlyEdits } from "../account/use-only-edits";
import { PlanCard } from "./plan-card";
import { PlanNotice } from "./plan-notice";
import { useOffers } from "./queries";
import { RestoreButton } from "./store-buttons";
import { STORES_HERE } from "./stores";

export function PlanScreen(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { billing } = useServices();
  const { plan: current, planExpiresAt } = useUser();
  const [planWhenOpened] = useState(current);
  const { data: offers, isError, isLoading, refetch } = useOffers(billing);
  const isOnline = useOnline();
  const isWide = useIsWide();
  if (useOnlyEdits()) return <Redirect href="/account" />;

  const until = planExpiresAt ? `, paid until ${format(planExpiresAt, "d MMM yyyy")}` : "";
  return (
    <Screen
      title="Plan"
      subtitle={`You're on ${PLANS[current].name}${until}`}
      width="wide"
      onBack={() => goBack("/account")}
    >
      {!!reason && current === planWhenOpened && (
        <Banner tone="accent" icon="crown" message={reason} />
      )}
      <PlanNotice />
      {!billing && (
        <Banner
          message={`Plans can't be bought here. One that was bought through ${STORES_HERE} works wherever you sign in.`}
        />
      )}
      {billing && !isOnline && (
        <Banner icon="wifi-off" message="Connect to buy or restore a plan." />
      )}
      {isError && !offers && (
        <Banner
          tone="danger"
          message="The store didn't send its prices."
          action={{ label: "Try again", onPress: () => void refetch() }}
        />
      )}
      {isLoading && <Spinner label="Asking the store for prices" />}
      <Grid columns={isWide ? PLAN_IDS.length : 1}>
        {PLAN_IDS.map((plan) => (
          <PlanCard
            key={plan}
            plan={plan}
            billing={billing}
            offers={offers?.filter(({ productId }) => planOfProduct(productId) === plan) ?? []}
          />
        ))}
      </Grid>
      {billing && (
        <Stack gap="md" align={isWide ? "center" : "stretch"}>
          <RestoreButton billing={billing} />
          <Text variant="caption" tone="muted" align="center">
            A plan renews until you cancel it in the store. If it ends, nothing is deleted.
          </Text>
        </Stack>
      )}
    </Screen>
  );
}
