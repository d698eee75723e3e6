import type { Money } from "@fingerpost/rules/money";
import type { PaymentKeys } from "@fingerpost/rules/selling";

interface NewLink extends Money {
  reference: string;
  description: string;
  email: string;
  returnUrl: string;
  expiresAt: Date;
}

export type LinkState =
  | { status: "created" | "failed" }
  | { status: "paid" | "refunded"; paymentId: string; amountMinor: number; currency: string };

/** Takes payments into a seller's own account, through one hosted page for each order. */
export interface PaymentProvider {
  checkKeys(keys: PaymentKeys): Promise<void>;
  createLink(keys: PaymentKeys, link: NewLink): Promise<{ id: string; url: string }>;
  readLink(keys: PaymentKeys, id: string): Promise<LinkState>;
  /** Does nothing to a link that is already paid or closed. */
  cancelLink(keys: PaymentKeys, id: string): Promise<void>;
  /** In full. A repeated `reference` refunds once. */
  refund(keys: PaymentKeys, paymentId: string, reference: string): Promise<void>;
  /** What a webhook is about, or null when its signature is wrong. */
  readWebhook(
    secret: string,
    body: Buffer,
    headers: Record<string, unknown>,
  ): { linkId?: string; paymentId?: string } | null;
}

/** What every call rejects with. It holds nothing of the request, so no key reaches a log. */
export class PaymentError extends Error {
  readonly kind: "badKeys" | "refused" | "unreachable";

  constructor(kind: PaymentError["kind"], message: string) {
    super(message);
    this.name = "PaymentError";
    this.kind = kind;
  }
}
