import { ApiError } from "@fingerpost/contract/errors";
import type { OrderRow } from "@fingerpost/database/schema/selling";
import { receiptPage } from "@fingerpost/renderer/documents/receipt";
import { isLaterStatus } from "@fingerpost/rules/selling";
import { MINUTE_MS } from "@fingerpost/rules/time";
import { allowedDesign } from "@fingerpost/rules/visibility";
import type { FastifyInstance } from "fastify";

import { defineLimit } from "../http/account-limits";
import type { Context } from "../context";
import { sendDocument, sendNotFound } from "../public-page/send";
import { providerFailure } from "./accounts";
import { calendarFile } from "./calendar";
import { earnedDelivery, loadSale } from "./sale";
import { settleOrder } from "./settle";

const RECEIPT_PATH = "/receipts/:token(^[0-9a-f]+$)";

// Reloading a receipt must not use up the seller's allowance with the provider.
const checks = defineLimit("receipt checks", 20, MINUTE_MS);

/** When the provider can't be asked, the receipt goes on waiting. */
async function askAbout(context: Context, order: OrderRow): Promise<void> {
  try {
    await checks.spend(context, order.id);
    await settleOrder(context, order);
  } catch (error) {
    if (!(error instanceof ApiError)) providerFailure(error);
  }
}

export function addReceipts(app: FastifyInstance, context: Context): void {
  app.get<{ Params: { token: string } }>(RECEIPT_PATH, async ({ params }, reply) => {
    let sale = await loadSale(context, params.token);
    if (sale?.order && isLaterStatus("paid", sale.order.status)) {
      await askAbout(context, sale.order);
      sale = await loadSale(context, params.token);
    }
    if (!sale) return sendNotFound(reply);

    const { page } = sale;
    const document = receiptPage({
      ...sale,
      delivery: earnedDelivery(sale),
      ...(page?.status === "published" && {
        pageUrl: page.url,
        design: allowedDesign(page, page.plan),
      }),
    });
    return sendDocument(reply, document);
  });

  app.get<{ Params: { token: string } }>(
    `${RECEIPT_PATH}/booking.ics`,
    async ({ params }, reply) => {
      const sale = await loadSale(context, params.token);
      if (sale?.booking?.status !== "confirmed") return sendNotFound(reply);
      const { contentType, content } = calendarFile(sale, sale.booking, "CONFIRMED");
      return reply.type(contentType).header("cache-control", "no-store").send(content);
    },
  );
}
