import { ApiError } from "@fingerpost/contract/errors";
import type { User } from "@fingerpost/contract/routes/accounts";
import { PLANS } from "@fingerpost/rules/plans";
import { haptics, toast } from "@fingerpost/ui";
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "../../lib/api";
import { updateUser, useUser } from "../../lib/session";
import type { Billing, Offer } from "./billing";

export const BILLING_KEY = ["billing"];

export function useOffers(billing: Billing | undefined): UseQueryResult<Offer[]> {
  return useQuery({
    queryKey: ["offers"],
    queryFn: billing ? () => billing.getOffers() : skipToken,
  });
}

/** `act` gives the account with its new plan, or null when nothing changed. */
function usePlanChange(
  act: () => Promise<User | null>,
): UseMutationResult<User | null, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationKey: BILLING_KEY,
    mutationFn: act,
    async onSuccess(user) {
      if (!user) return;
      await updateUser(user);
      void client.invalidateQueries();
      haptics.success();
      toast(`You're on ${PLANS[user.plan].name}`, { tone: "success" });
    },
  });
}

export function usePurchase(billing: Billing, offer: Offer): ReturnType<typeof usePlanChange> {
  const api = useApi();
  const { id } = useUser();
  return usePlanChange(async () => {
    const body = await billing.purchase(offer, id);
    return (
      body &&
      api.submitReceipt({ body }).catch((error: ApiError) => {
        if (!error.isPassing) throw error;
        const message =
          "Your purchase is safe, but we couldn't confirm it yet. Use Restore purchases.";
        throw new ApiError(error.status, error.code, message);
      })
    );
  });
}

export function useRestore(billing: Billing): ReturnType<typeof usePlanChange> {
  const api = useApi();
  const { id } = useUser();
  return usePlanChange(async () => {
    let user: User | null = null;
    let failure: ApiError | undefined;
    for (const body of await billing.restore(id)) {
      try {
        user = await api.submitReceipt({ body });
      } catch (error) {
        if ((error as ApiError).code !== "subscription_ended") failure = error as ApiError;
      }
    }
    if (!user && failure) throw failure;
    if (!user) toast("There is no active subscription to restore");
    return user;
  });
}
