import { useQuery } from "@tanstack/react-query";
import { useApi } from "./api";
import { updateUser } from "./session";

/** Keeps the session's account in step with the server: a plan may end, or be bought elsewhere. */
export function useAccountRefresh(): void {
  const api = useApi();
  useQuery({
    queryKey: ["account"],
    queryFn: async () => {
      const user = await api.getAccount();
      await updateUser(user);
      return user;
    },
    meta: { persist: false },
    notifyOnChangeProps: [],
  });
}
