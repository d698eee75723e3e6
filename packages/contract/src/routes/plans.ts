import { STORE_IDS } from "@fingerpost/rules/plans";
import { lineSchema } from "@fingerpost/rules/text";
import * as z from "zod";

import { defineRoutes } from "../route";
import { userSchema } from "./accounts";

const receiptSchema = z.object({
  store: z.enum(STORE_IDS, "Store must be apple or google"),
  /** The App Store's transaction id, or Google Play's purchase token. */
  receipt: lineSchema({ label: "Receipt", max: 2000 }),
});
export type Receipt = z.output<typeof receiptSchema>;

export const planRoutes = defineRoutes({
  submitReceipt: {
    method: "POST",
    path: "/billing/receipts",
    summary: "Ask a store about a purchase, and set the plan from its answer",
    access: "account",
    body: receiptSchema,
    response: userSchema,
  },
  getPlanNotice: {
    method: "GET",
    path: "/billing/notice",
    summary: "What the last downgrade changed, until that is dismissed",
    access: "account",
    response: z.object({ notice: z.object({ title: z.string(), text: z.string() }).nullable() }),
  },
  dismissPlanNotice: {
    method: "DELETE",
    path: "/billing/notice",
    summary: "Dismiss the notice of a downgrade",
    access: "account",
  },
});
