import { useMutation, useQuery } from "@tanstack/react-query";

import { useUser } from "../../lib/session";
import { hasBiometrics, passesBiometrics } from "../auth/biometrics";
import { isLockOn, setLock } from "../auth/unlock";

/** The lock on this device, or null where there can be none. */
export function useBiometricLock(): { isOn: boolean; set: (isOn: boolean) => void } | null {
  const userId = useUser().id;
  const { data, refetch } = useQuery({
    queryKey: ["biometric lock"],
    queryFn: async () => ({ isOn: await isLockOn(userId), isPossible: await hasBiometrics() }),
    networkMode: "always",
    meta: { persist: false },
  });
  const { mutate } = useMutation({
    async mutationFn(isOn: boolean) {
      // Tried once now, so that nobody turns on a lock that they can't open.
      if (!isOn || (await passesBiometrics())) await setLock(userId, isOn);
      await refetch();
    },
  });
  return data?.isPossible || data?.isOn ? { isOn: data.isOn, set: mutate } : null;
}
