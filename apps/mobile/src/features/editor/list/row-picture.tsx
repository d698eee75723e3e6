import { type IconName, IconTile, radius } from "@fingerpost/ui";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePictureUri } from "../../media/use-picture-uri";

/** A block's picture, over the icon that shows until it has loaded. */
export function RowPicture({ address, icon }: { address: string; icon: IconName }): ReactNode {
  const uri = usePictureUri(address);
  return (
    <View aria-hidden>
      <IconTile name={icon} />
      <Image source={uri} recyclingKey={address} alt="" style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: "absolute", inset: 0, borderRadius: radius.small, pointerEvents: "none" },
});
