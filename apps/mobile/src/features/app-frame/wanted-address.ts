import AsyncStorage from "@react-native-async-storage/async-storage";

const WANTED_KEY = "fingerpost.wanted-address";

let wanted = "/";

/** Where someone was going when they were asked to sign in. */
export function wantedAddress(): string {
  return wanted;
}

// It is stored because a phone may close the app while its owner looks for the mailed code.
export function setWantedAddress(address: string): void {
  wanted = address;
  void AsyncStorage.setItem(WANTED_KEY, address);
}

export async function restoreWantedAddress(): Promise<void> {
  wanted = (await AsyncStorage.getItem(WANTED_KEY)) ?? "/";
}
