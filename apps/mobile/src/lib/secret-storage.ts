import * as SecureStore from "expo-secure-store";

/** The keychain on iOS, the keystore on Android. */
export const secretStorage = {
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
};
