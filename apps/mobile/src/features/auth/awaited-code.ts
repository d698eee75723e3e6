import {
  type Challenge,
  challengeSchema,
  type SignInStep,
} from "@fingerpost/contract/routes/accounts";
import { HOUR_MS } from "@fingerpost/rules/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import * as z from "zod";

import { startUnlockedSession } from "./unlock";

// Stored, because a phone may close the app while its owner looks for the code. It is never part
// of an address: a link could then have someone confirm a password that a stranger chose.
const AWAITED_KEY = "fingerpost.awaited-code";

const awaitedSchema = challengeSchema.extend({ askedAt: z.number() });

async function readAwaited(): Promise<Challenge | null> {
  const { data } = awaitedSchema.safeParse(
    JSON.parse((await AsyncStorage.getItem(AWAITED_KEY)) ?? "null"),
  );
  return data && Date.now() - data.askedAt < HOUR_MS ? data : null;
}

export function useAwaitedCode(): UseQueryResult<Challenge | null> {
  return useQuery({ queryKey: [AWAITED_KEY], queryFn: readAwaited, networkMode: "always" });
}

/** Takes a signed-out person where the server's answer leads: in, or to the code step. */
export function useFollowStep(): (step: SignInStep) => Promise<void> {
  const client = useQueryClient();
  return async (step) => {
    if ("token" in step) {
      await AsyncStorage.removeItem(AWAITED_KEY);
      return startUnlockedSession(step);
    }
    await AsyncStorage.setItem(AWAITED_KEY, JSON.stringify({ ...step, askedAt: Date.now() }));
    client.setQueryData([AWAITED_KEY], step);
    router.navigate("/code");
  };
}
