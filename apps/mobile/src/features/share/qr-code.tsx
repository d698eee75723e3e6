import { makeStyles, radius } from "@fingerpost/ui";
import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

const CODE_PT = 180;
// Four modules of the coarsest code that a link can have, as scanners expect.
const QUIET_BORDER_PT = 30;

/** Dark on white in either theme. `ref` is the square that is saved as an image. */
export function QrCode({ ref, url }: { ref: Ref<View>; url: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`QR code for ${url}`} style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.paper}>
        <QRCode value={url} size={CODE_PT} />
      </View>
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
    // Keeps the rounded corners clear of the saved square.
    padding: radius.card / 3,
    backgroundColor: "white",
  },
  paper: { padding: QUIET_BORDER_PT, backgroundColor: "white" },
}));
