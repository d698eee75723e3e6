import * as z from "zod";

import { CURRENCIES, type Currency } from "./currencies";
import { withAsciiDigits } from "./digits";

export interface Money {
  amountMinor: number;
  currency: Currency;
}

/** Razorpay's least amount. */
const MIN_AMOUNT_MINOR = 100;
const MAX_AMOUNT_MINOR = 1_000_000_000;

// "1299", "1,299", "1,29,999", "1.299.000", "1.299,…" or "1 299". "1.299" alone has three decimals.
const WHOLE_PART =
  /[1-9]\d{0,2}(?:(?:,\d{2,3})*,\d{3}(?!,)|(?:\.\d{3}){2,}(?!\.)|\.\d{3}(?=,)|(?:[ '’]\d{3})+)|\d*/;
const NUMBER = new RegExp(`^(${WHOLE_PART.source})(?:[.,](\\d*))?$`);

function minorPerUnit(currency: Currency): number {
  return CURRENCIES[currency].isWhole ? 1 : 100;
}

/** 1299.5 for ₹1,299.50, as a spreadsheet adds it up. */
export function majorUnits({ amountMinor, currency }: Money): number {
  return amountMinor / minorPerUnit(currency);
}

/** "1,299.50", and "199" when there is no fraction. */
export function formatAmount({ amountMinor, currency }: Money): string {
  const perUnit = minorPerUnit(currency);
  const whole = Math.floor(amountMinor / perUnit).toLocaleString(
    currency === "INR" ? "en-IN" : "en",
  );
  const fraction = amountMinor % perUnit;
  return fraction ? `${whole}.${String(fraction).padStart(2, "0")}` : whole;
}

export function formatMoney(money: Money): string {
  return (CURRENCIES[money.currency].symbol ?? `${money.currency}\u00A0`) + formatAmount(money);
}

export function formatPrice(price: Money | null): string {
  return price ? formatMoney(price) : "Free";
}

/** Minor units, or why they can't be charged, in words that follow "Price" or "Amount". */
type Checked = number | { problem: string };

export function checkedAmount({ amountMinor, currency }: Money): Checked {
  const shown = (bound: number): string => formatMoney({ amountMinor: bound, currency });
  if (amountMinor <= 0) return { problem: "must be above 0" };
  if (amountMinor < MIN_AMOUNT_MINOR)
    return { problem: `must be at least ${shown(MIN_AMOUNT_MINOR)}` };
  if (amountMinor > MAX_AMOUNT_MINOR) return { problem: `can be up to ${shown(MAX_AMOUNT_MINOR)}` };
  return amountMinor;
}

export const amountSchema = z.int("Give the amount in whole minor units, like 19900 for ₹199");

/** Adds an issue at `path` when the amount can't be charged. */
export function checkAmount(
  money: Money,
  label: string,
  path: PropertyKey[],
  context: z.RefinementCtx,
): void {
  const checked = checkedAmount(money);
  if (typeof checked === "number") return;
  context.addIssue({ code: "custom", path, message: `${label} ${checked.problem}` });
}

/** Only the currency's own marks go, so that "$5" is never taken for ₹5. */
function withoutMarks(typed: string, currency: Currency): string {
  const { symbol = "" } = CURRENCIES[currency];
  const marks = [currency, symbol, symbol.replace(/[A-Z]/g, "")];
  if (currency === "INR") marks.push("RS.", "RS", "/-");
  const plain = withAsciiDigits(typed.normalize("NFKC"))
    .replace(/\p{Cf}/gu, "")
    .toUpperCase();
  return marks
    .filter(Boolean)
    .reduce((text, mark) => text.replace(mark, " "), plain)
    .trim();
}

/** An amount as people type it. */
export function readAmount(typed: string, currency: Currency): Checked {
  const text = withoutMarks(typed, currency);
  if (text === "") return { problem: "can't be empty" };
  if (/^[-−–]/.test(text)) return { problem: "must be above 0" };
  const [matched, whole = "", fraction = ""] = NUMBER.exec(text) ?? [];
  if (!matched) return { problem: `must be a number of ${currency}, like 199` };
  if (CURRENCIES[currency].isWhole && !/^0{0,2}$/.test(fraction)) {
    return { problem: `can't have decimals in ${currency}` };
  }
  if (fraction.length > 2) return { problem: "can have 2 decimals at most" };
  const amountMinor =
    Number(whole.replace(/\D/g, "")) * minorPerUnit(currency) + Number(fraction.padEnd(2, "0"));
  return checkedAmount({ amountMinor, currency });
}
