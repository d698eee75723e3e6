import { shortUrl } from "@fingerpost/rules/urls";
import { makeStyles, radius, space, Text } from "@fingerpost/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DESKTOP_WIDTH_PX, PHONE_WIDTH_PX, Viewport } from "./viewport";

const BEZEL_PT = 6;
const PHONE_HEIGHT_PT = 844;
const PHONE_RADIUS_PT = 40;

/** `own` is the phone in the owner's hand, which needs no picture of a phone around it. */
type DeviceKind = "phone" | "desktop" | "own";

const MIN_WIDTH_PX = { phone: PHONE_WIDTH_PX, desktop: DESKTOP_WIDTH_PX, own: 0 };

interface Props {
  kind: DeviceKind;
  url: string;
  children: ReactNode;
}

/** Every kind has the same tree, so that a change of kind doesn't reload the page in it. */
export function Device({ kind, url, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.stage, kind !== "own" && styles.padded]}>
      <View style={[styles.body, kind !== "own" && styles[kind]]}>
        {kind === "desktop" && (
          <View style={styles.bar}>
            <View style={styles.address}>
              <Text variant="caption" tone="muted" align="center" lines={1}>
                {shortUrl(url)}
              </Text>
            </View>
          </View>
        )}
        <Viewport minWidth={MIN_WIDTH_PX[kind]}>{children}</Viewport>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows, dark }) => ({
  stage: { flex: 1, alignItems: "center" },
  padded: { paddingHorizontal: space.lg },
  body: { flex: 1, width: "100%", overflow: "hidden", backgroundColor: colors.page },
  phone: {
    maxWidth: PHONE_WIDTH_PX + 2 * BEZEL_PT,
    maxHeight: PHONE_HEIGHT_PT + 2 * BEZEL_PT,
    borderWidth: BEZEL_PT,
    borderColor: dark ? colors.outline : colors.text,
    borderRadius: PHONE_RADIUS_PT,
  },
  desktop: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    boxShadow: shadows.raised,
  },
  bar: {
    alignItems: "center",
    padding: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  address: {
    maxWidth: "100%",
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.recessed,
  },
}));
