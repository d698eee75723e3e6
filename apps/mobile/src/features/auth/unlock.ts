import type { SignedIn } from "@fingerpost/contract/routes/accounts";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { startSession, tokenOf } from "../../lib/session";
import { passesBiometrics } from "./biometrics";

const lockKey = (userId: string): string => `fingerpost.biometric-lock.${userId}`;

let tokenOfThisRun: string | undefined;

export async function isLockOn(userId: string): Promise<boolean> {
  return (await AsyncStorage.getItem(lockKey(userId))) !== null;
}

export function setLock(userId: string, isOn: boolean): Promise<void> {
  return isOn
    ? AsyncStorage.setItem(lockKey(userId), "on")
    : AsyncStorage.removeItem(lockKey(userId));
}

/** Someone who has just signed in is not asked to unlock as well. */
export function startUnlockedSession(session: SignedIn): Promise<void> {
  tokenOfThisRun = session.token;
  return startSession(session);
}

/** Whether the session may be used, asking for a face or fingerprint if its owner chose that. */
export async function unlock(userId: string): Promise<boolean> {
  return tokenOf(userId) === tokenOfThisRun || !(await isLockOn(userId)) || passesBiometrics();
}
