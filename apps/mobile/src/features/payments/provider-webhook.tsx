import type { PaymentSetup } from "@fingerpost/contract/routes/selling";
import { Group } from "@fingerpost/ui";
import type { ReactNode } from "react";

import { CopyRow } from "../../lib/copy-row";

export function ProviderWebhook({ url, secret }: PaymentSetup["webhook"]): ReactNode {
  return (
    <Group
      title="Faster confirmations (optional)"
      footer="In Razorpay, open Account & Settings, then Webhooks, and add these with the events payment_link.paid and refund.processed. Selling works without it."
    >
      <CopyRow label="Address" value={url} />
      <CopyRow label="Secret" value={secret} secret />
    </Group>
  );
}
