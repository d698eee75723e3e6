// A browser can't ask for a face or a fingerprint by itself, so the lock is never offered there.

export async function hasBiometrics(): Promise<boolean> {
  return false;
}

export async function passesBiometrics(): Promise<boolean> {
  return false;
}
