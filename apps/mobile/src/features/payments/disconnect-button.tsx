import { Button, confirm } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { useDisconnectPayments } from "./queries";

const QUESTION = {
  title: "Disconnect Razorpay?",
  message:
    "Your paid blocks are hidden, and payments that are still open are cancelled. Past orders stay.",
  confirmLabel: "Disconnect",
  danger: true,
};

export function DisconnectButton(): ReactNode {
  const { mutate, isPending } = useDisconnectPayments();
  return (
    <Button
      variant="danger"
      icon="unplug"
      label="Disconnect Razorpay"
      loading={isPending}
      onPress={() => void confirm(QUESTION).then((agreed) => agreed && mutate())}
    />
  );
}
