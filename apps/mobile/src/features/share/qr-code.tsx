import { makeStyles, radius } from "@fingerpost/ui";
import type { ReactNode, Ref } from "react";
import { PixelRatio, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

const SHOWN_PT = 248;
const SAVED_PX = 1200;
// At least four modules of the coarsest code that a link can have, as scanners expect.
const QUIET_BORDER_SHARE = 1 / 8;

type Props = { url: string; ref?: Ref<View> };

/** `ref` is a copy off screen, large enough to print, to be saved as an image. */
export function QrCode({ url, ref }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`QR code for ${url}`}>
      <View style={styles.frame}>
        <Square url={url} side={SHOWN_PT} />
      </View>
      <View style={styles.offScreen}>
        <Square ref={ref} url={url} side={SAVED_PX / PixelRatio.get()} />
      </View>
    </View>
  );
}

/** Dark on white in either theme. */
function Square({ url, ref, side }: Props & { side: number }): ReactNode {
  const padding = side * QUIET_BORDER_SHARE;
  return (
    <View ref={ref} collapsable={false} style={{ padding, backgroundColor: "white" }}>
      <QRCode value={url} size={side - 2 * padding} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignSelf: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  offScreen: { position: "absolute", top: 0, left: -10 * SAVED_PX },
}));
