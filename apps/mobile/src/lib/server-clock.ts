import AsyncStorage from "@react-native-async-storage/async-storage";

const OFFSET_KEY = "fingerpost.clock-offset";

/** Smaller differences are the time an answer spent on its way, not a wrong clock. */
const TOLERANCE_MS = 1_000;

let offsetMs = 0;

/** The time by the server's clock, which settles whose edit is the latest. */
export function serverNow(): Date {
  return new Date(Date.now() + offsetMs);
}

export function noteServerTime(serverTimeMs: number): void {
  const measuredMs = serverTimeMs - Date.now();
  if (Math.abs(measuredMs - offsetMs) > TOLERANCE_MS) {
    offsetMs = measuredMs;
    void AsyncStorage.setItem(OFFSET_KEY, String(offsetMs));
  }
}

export async function restoreServerClock(): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(OFFSET_KEY)) || 0;
}
