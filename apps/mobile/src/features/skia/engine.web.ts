import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { Asset } from "expo-asset";

export function startEngine(): Promise<void> {
  const engine = Asset.fromModule(require("canvaskit-wasm/bin/full/canvaskit.wasm"));
  return LoadSkiaWeb({ locateFile: () => engine.uri });
}
