import { formatRate } from "@fingerpost/rules/stats/rates";
import { Pill, Progress, Row, space, Stack, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { figure } from "./wording";

interface Props {
  name: string;
  tag?: string;
  count: number;
  rate: number;
  /** The count that fills the bar. */
  most: number;
}

export function ShareRow({ name, tag, count, rate, most }: Props): ReactNode {
  return (
    <Stack gap="sm" paddingY="sm">
      <Row gap="sm">
        <Text variant="label" lines={2} grow>
          {name}
        </Text>
        {!!tag && <Pill label={tag} />}
        <Text variant="label" weight="regular" tone="muted">
          {figure(count)}
        </Text>
        <View style={styles.rate}>
          <Text variant="label">{formatRate(rate)}</Text>
        </View>
      </Row>
      <View aria-hidden>
        <Progress label={name} value={count && count / most} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  rate: { minWidth: space.huge + space.sm, alignItems: "flex-end" },
});
