import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from "expo-local-authentication";

export async function hasBiometrics(): Promise<boolean> {
  return (await hasHardwareAsync()) && isEnrolledAsync();
}

export async function passesBiometrics(): Promise<boolean> {
  const { success } = await authenticateAsync({ promptMessage: "Unlock Fingerpost" });
  return success;
}
