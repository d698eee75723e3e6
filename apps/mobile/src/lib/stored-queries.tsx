import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
  removeOldestQuery,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { type ReactNode, useState } from "react";
import { createQueryClient } from "./query-client";
import { tokenOf } from "./session";
import { queriesKey } from "./stored-session";

const WRITE_EVERY_MS = 300;

function persistOptionsFor(userId: string): PersistQueryClientProviderProps["persistOptions"] {
  return {
    persister: createAsyncStoragePersister({
      key: queriesKey(userId),
      throttleTime: WRITE_EVERY_MS,
      retry: removeOldestQuery,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // A write that was waiting its turn must not bring the data back after signing out.
        setItem: async (key, value) => {
          if (tokenOf(userId)) await AsyncStorage.setItem(key, value);
        },
      },
    }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };
}

type Props = { userId: string; children: ReactNode };

/** One account's server data, kept on the device so that the app opens offline. Key it by account. */
export function StoredQueries({ userId, children }: Props): ReactNode {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => persistOptionsFor(userId));
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
