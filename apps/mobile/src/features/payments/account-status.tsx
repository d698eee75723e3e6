import type { PaymentSetup } from "@fingerpost/contract/routes/selling";
import { isTestKey } from "@fingerpost/rules/selling";
import { Banner, Group, ListRow, Pill } from "@fingerpost/ui";
import type { ReactNode } from "react";

const STATUSES = {
  active: { label: "Active", tone: "success", means: "Your paid blocks show on your pages." },
  unverified: {
    label: "Unverified",
    tone: "warning",
    means: "Razorpay hasn't answered yet, so your paid blocks are hidden. We keep asking.",
  },
  failed: {
    label: "Failed",
    tone: "danger",
    means: "Razorpay doesn't accept these keys, so your paid blocks are hidden. Enter them again.",
  },
} as const;

export function AccountStatus({ account }: { account: PaymentSetup }): ReactNode {
  const { means, ...pill } = STATUSES[account.status];
  const isActive = account.status === "active";
  return (
    <>
      <Group footer={isActive ? means : undefined}>
        <ListRow
          icon="wallet"
          title="Razorpay"
          subtitle={account.keyId}
          trailing={<Pill dot {...pill} />}
        />
      </Group>
      {!isActive && <Banner tone={pill.tone} message={means} />}
      {isActive && account.problem !== null && (
        <Banner tone="danger" title="The last buyer couldn't pay" message={account.problem} />
      )}
      {isActive && isTestKey(account.keyId) && (
        <Banner
          tone="warning"
          title="Test mode"
          message="No real money is paid, and what a buyer would get is e-mailed to you. To sell, disconnect and enter live keys."
        />
      )}
    </>
  );
}
