import { randomUUID } from "node:crypto";

import { ApiError } from "@fingerpost/contract/errors";
import type { NewOrder } from "@fingerpost/contract/routes/selling";
import { type OrderRow, orders, paymentAccounts } from "@fingerpost/database/schema/selling";
import { PaymentError } from "@fingerpost/providers/payments/provider";
import { blockTitle } from "@fingerpost/rules/block-types";
import type { Currency } from "@fingerpost/rules/currencies";
import { checkedAmount, formatPrice, type Money, readAmount } from "@fingerpost/rules/money";
import { isTestKey } from "@fingerpost/rules/selling";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { invalid } from "../http/refusals";
import { findLiveBlock } from "../pages/live-block";
import type { StoredPage } from "../pages/load";
import { findPaymentAccount, providerFailure, withKeys } from "./accounts";
import { newReceiptToken, receiptUrlOf } from "./sale";
import { settleOrder } from "./settle";

export const LINK_LIFE_MS = 30 * MINUTE_MS;

type Opened = Pick<OrderRow, "id" | "payUrl">;
type Goods = Pick<
  typeof orders.$inferInsert,
  | "blockId"
  | "blockType"
  | "name"
  | "amountMinor"
  | "currency"
  | "buyerEmail"
  | "receiptToken"
  | "delivery"
  | "bookingId"
>;

export function notOffered(): ApiError {
  return new ApiError(
    404,
    "not_offered",
    "This isn't on offer right now. You haven't been charged.",
  );
}

/** For a page that was left open while its owner changed the price. */
export function requireShownPrice(
  { shownPrice }: Pick<NewOrder, "shownPrice">,
  price: Money | null,
): void {
  if (!shownPrice || shownPrice === formatPrice(price)) return;
  const message = `The price has changed, and is now ${formatPrice(price)}. You haven't been charged.`;
  throw new ApiError(409, "price_changed", message);
}

/** The link comes first. If the order is then lost, nobody has the link's address, and it expires. */
export async function openOrder(context: Context, page: StoredPage, goods: Goods): Promise<Opened> {
  const { db, services } = context;
  const [id, now] = [randomUUID(), context.now()];
  const account = await findPaymentAccount(context, page.ownerId);
  if (!account) throw notOffered();

  const link = await withKeys(context, account, (keys) =>
    services.payments.createLink(keys, {
      reference: id,
      amountMinor: goods.amountMinor,
      currency: goods.currency,
      description: `${goods.name} (${page.title})`,
      email: goods.buyerEmail,
      returnUrl: receiptUrlOf(context, goods.receiptToken),
      expiresAt: new Date(now.getTime() + LINK_LIFE_MS),
    }),
  ).catch(providerFailure);

  const problem = link instanceof PaymentError ? link.message : null;
  if (problem !== account.problem) {
    await db
      .update(paymentAccounts)
      .set({ problem })
      .where(eq(paymentAccounts.userId, page.ownerId));
  }
  if (link instanceof PaymentError) {
    if (link.kind === "badKeys") throw notOffered();
    throw new ApiError(
      503,
      "provider_away",
      "The payment couldn't be started. You haven't been charged. Try again later.",
    );
  }

  const [order] = await db
    .insert(orders)
    .values({
      ...goods,
      id,
      sellerId: page.ownerId,
      pageId: page.id,
      pageTitle: page.title,
      isTest: isTestKey(account.keyId),
      providerOrderId: link.id,
      payUrl: link.url,
      nextCheckAt: now,
      createdAt: now,
    })
    .returning();
  // Keys that went while the link was being made could never confirm its payment.
  const present = await findPaymentAccount(context, page.ownerId);
  if (order && present?.sealedSecret !== account.sealedSecret) {
    await settleOrder(context, order, { cancel: true, formerAccount: account }).catch(
      providerFailure,
    );
    throw notOffered();
  }
  return { id, payUrl: link.url };
}

function tipAmount({ amountMinor, amount }: NewOrder, currency: Currency): number {
  const read =
    typeof amountMinor === "number"
      ? checkedAmount({ amountMinor, currency })
      : readAmount(amount ?? "", currency);
  if (typeof read === "number") return read;
  throw invalid(typeof amount === "string" ? "amount" : "amountMinor", `Amount ${read.problem}`);
}

export async function createOrder(context: Context, wanted: NewOrder): Promise<Opened> {
  const live = await findLiveBlock(context, wanted.blockId, ["product", "paidLink", "tip"]);
  if (!live) throw notOffered();
  const { id, type, config } = live.block;
  if (type !== "tip") requireShownPrice(wanted, config);
  return openOrder(context, live.page, {
    blockId: id,
    blockType: type,
    name: blockTitle(live.block),
    amountMinor: type === "tip" ? tipAmount(wanted, config.currency) : config.amountMinor,
    currency: config.currency,
    buyerEmail: wanted.email,
    receiptToken: newReceiptToken(),
    ...(type === "product" && { delivery: config.note }),
    ...(type === "paidLink" && { delivery: config.url }),
  });
}
