import { PLANS } from "@fingerpost/rules/plans";
import { initialOf } from "@fingerpost/rules/text";
import { Avatar, Card, Group, ListRow, Row, Screen, Skeleton, Stack, Text } from "@fingerpost/ui";
import { format } from "date-fns/format";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { goToPages } from "../../lib/go-back";
import { useUser } from "../../lib/session";
import { LeavingGroup } from "./leaving-group";
import { SecurityGroup } from "./security-group";
import { useOnlyEdits } from "./use-only-edits";
import { useRecentSignIn } from "./use-recent-sign-in";

export function AccountScreen(): ReactNode {
  const { email, plan, createdAt } = useUser();
  const onlyEdits = useOnlyEdits();
  const { afterSignIn, prompt } = useRecentSignIn();
  return (
    <Screen title="Account" onBack={goToPages}>
      <Card>
        <Row gap="lg">
          <Avatar size="lg" initial={initialOf(email)} seed={email} />
          <Stack grow gap="xs">
            <Text variant="heading">{email}</Text>
            <Text variant="caption" tone="muted">
              Joined in {format(createdAt, "MMMM yyyy")}
            </Text>
          </Stack>
        </Row>
      </Card>
      {onlyEdits === undefined && <Skeleton shape="row" count={2} />}
      {onlyEdits === false && (
        <Group>
          <ListRow
            icon="crown"
            title="Plan"
            value={PLANS[plan].name}
            onPress={() => router.navigate("/plan")}
          />
          <ListRow icon="wallet" title="Payments" onPress={() => router.navigate("/payments")} />
        </Group>
      )}
      <SecurityGroup afterSignIn={afterSignIn} />
      <LeavingGroup afterSignIn={afterSignIn} />
      {prompt}
    </Screen>
  );
}
