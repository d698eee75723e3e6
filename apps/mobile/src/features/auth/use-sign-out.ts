import { createApi } from "@fingerpost/contract/client";

import { useServices } from "../../lib/services";
import { endSession, useSession } from "../../lib/session";

/** Gives the function that ends the present session on the server, even after the app has left it. */
export function useRetireSession(): () => void {
  const { apiUrl, createTransport } = useServices();
  const token = useSession()?.token;
  const api = createApi(createTransport({ baseUrl: apiUrl, getToken: () => token }));
  // Offline this fails, and no harm is done: the token's only copy is leaving the device.
  return () => void api.signOut().catch(() => undefined);
}

export function useSignOut(): () => void {
  const retireSession = useRetireSession();
  return () => {
    retireSession();
    void endSession();
  };
}
