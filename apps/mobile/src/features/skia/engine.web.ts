import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import axios from "axios";
import { Asset } from "expo-asset";

export async function startEngine(): Promise<void> {
  const { uri } = Asset.fromModule(require("canvaskit-wasm/bin/full/canvaskit.wasm"));
  // Fetched here because `LoadSkiaWeb` remembers a failed download and never tries again.
  const { data } = await axios.get<ArrayBuffer>(uri, { responseType: "arraybuffer" });
  const engine = URL.createObjectURL(new Blob([data], { type: "application/wasm" }));
  await LoadSkiaWeb({ locateFile: () => engine });
  URL.revokeObjectURL(engine);
}
