import { type Network, NETWORK_IDS, NETWORKS } from "@fingerpost/rules/networks";
import { Button, Grid, makeStyles, radius, space, Stack, Tappable, Text } from "@fingerpost/ui";
import { type ReactNode, useState } from "react";

import { NetworkIcon } from "./network-icon";

const SHOWN_AT_FIRST = 8;

export function NetworkGrid({ onChoose }: { onChoose(network: Network): void }): ReactNode {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Stack gap="xs">
      <Grid columns={4} gap="xs">
        {NETWORK_IDS.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((network) => (
          <Tappable
            key={network}
            aria-label={`Add ${NETWORKS[network].name}`}
            onPress={() => onChoose(network)}
            style={styles.tile}
            hoverStyle={styles.hovered}
          >
            <NetworkIcon network={network} />
            <Text variant="micro" lines={1}>
              {NETWORKS[network].name}
            </Text>
          </Tappable>
        ))}
      </Grid>
      <Button
        size="sm"
        variant="quiet"
        icon={showsAll ? "chevron-up" : "chevron-down"}
        label={showsAll ? "Show fewer" : `Show all ${NETWORK_IDS.length}`}
        onPress={() => setShowsAll(!showsAll)}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  hovered: { backgroundColor: colors.recessed },
}));
