import { Button } from "@fingerpost/ui";
import { useIsMutating } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useOnline } from "../../lib/online";
import type { Billing, Offer } from "./billing";
import { BILLING_KEY, usePurchase, useRestore } from "./queries";

function useCanReachStore(): boolean {
  const isBusy = useIsMutating({ mutationKey: BILLING_KEY }) > 0;
  return useOnline() && !isBusy;
}

interface BuyProps {
  billing: Billing;
  offer: Offer;
  label: string;
  isUpgrade: boolean;
}

export function BuyButton({ billing, offer, label, isUpgrade }: BuyProps): ReactNode {
  const { mutate, isPending } = usePurchase(billing, offer);
  return (
    <Button
      label={label}
      variant={isUpgrade ? "primary" : "secondary"}
      disabled={!useCanReachStore()}
      loading={isPending}
      onPress={() => mutate()}
    />
  );
}

export function RestoreButton({ billing }: { billing: Billing }): ReactNode {
  const { mutate, isPending } = useRestore(billing);
  return (
    <Button
      label="Restore purchases"
      icon="refresh-cw"
      variant="secondary"
      disabled={!useCanReachStore()}
      loading={isPending}
      onPress={() => mutate()}
    />
  );
}
