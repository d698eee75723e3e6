import { type Api, createApi } from "@fingerpost/contract/client";
import { createContext, type ReactNode, useMemo } from "react";
import { useProvided } from "./provided";
import { noteServerTime } from "./server-clock";
import { useServices } from "./services";
import { endSession, tokenOf, useSession } from "./session";

const ApiContext = createContext<Api | null>(null);

/** Each account gets its own client, so work left over from one is never sent as another. */
export function ApiProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl, createTransport } = useServices();
  const userId = useSession()?.user.id;
  const api = useMemo(
    () =>
      createApi(
        createTransport({
          baseUrl: apiUrl,
          getToken: () => tokenOf(userId),
          onUnauthorized: (refused) => {
            if (refused === tokenOf(userId)) void endSession();
          },
          onServerTime: noteServerTime,
        }),
      ),
    [apiUrl, createTransport, userId],
  );
  return <ApiContext value={api}>{children}</ApiContext>;
}

export function useApi(): Api {
  return useProvided(ApiContext, "The API client");
}
