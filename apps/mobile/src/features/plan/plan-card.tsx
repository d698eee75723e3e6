import { planBenefits, type PlanId, planRank, PLANS } from "@fingerpost/rules/plans";
import { Card, Icon, Pill, Row, Stack, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { useUser } from "../../lib/session";
import type { Billing, Offer } from "./billing";
import { BuyButton } from "./store-buttons";

interface Props {
  plan: PlanId;
  offers: Offer[];
  billing: Billing | undefined;
}

export function PlanCard({ plan, offers, billing }: Props): ReactNode {
  const user = useUser();
  const { name } = PLANS[plan];
  const isCurrent = plan === user.plan;
  const prices = offers.map(({ price, period }) => `${price} a ${period}`).join(" or ");
  const terms = plan === "free" && billing ? "No charge" : prices;

  return (
    <Card gap="md" grow>
      <Stack gap="xs">
        <Row gap="sm" justify="between" wrap>
          <Text variant="title" heading={2}>
            {name}
          </Text>
          {isCurrent && <Pill label="Your plan" tone="accent" />}
        </Row>
        {!!terms && <Text tone="muted">{terms}</Text>}
      </Stack>
      <Stack gap="sm" grow role="list">
        {planBenefits(plan).map((benefit) => (
          <Row key={benefit} gap="sm" align="start" role="listitem">
            <Icon name="check" tone="success" />
            <Text grow>{benefit}</Text>
          </Row>
        ))}
      </Stack>
      {billing &&
        !isCurrent &&
        offers.map((offer) => (
          <BuyButton
            key={offer.period}
            billing={billing}
            offer={offer}
            label={offers.length > 1 ? `Get ${name} ${offer.period}ly` : `Get ${name}`}
            isUpgrade={planRank(plan) > planRank(user.plan)}
          />
        ))}
    </Card>
  );
}
