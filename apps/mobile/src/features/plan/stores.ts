import { STORE_NAMES } from "@fingerpost/rules/plans";
import { Platform } from "react-native";

/** A store allows no mention of another in the apps that it carries. */
export const STORES_HERE = Platform.select({
  ios: STORE_NAMES.apple,
  android: STORE_NAMES.google,
  default: `${STORE_NAMES.apple} or ${STORE_NAMES.google}`,
});
