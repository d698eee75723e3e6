import * as z from "zod";

interface CurrencyFacts {
  name: string;
  /** Kept here, since phones and servers disagree on symbols and the preview must match the page. */
  symbol?: string;
  /** Whether it has no minor unit. */
  isWhole?: true;
}

const FACTS = {
  INR: { name: "Indian rupee", symbol: "₹" },
  USD: { name: "US dollar", symbol: "$" },
  EUR: { name: "Euro", symbol: "€" },
  GBP: { name: "Pound sterling", symbol: "£" },
  AED: { name: "UAE dirham" },
  AUD: { name: "Australian dollar", symbol: "A$" },
  BDT: { name: "Bangladeshi taka" },
  CAD: { name: "Canadian dollar", symbol: "CA$" },
  CHF: { name: "Swiss franc" },
  CNY: { name: "Chinese yuan", symbol: "CN¥" },
  DKK: { name: "Danish krone" },
  HKD: { name: "Hong Kong dollar", symbol: "HK$" },
  JPY: { name: "Japanese yen", symbol: "¥", isWhole: true },
  KRW: { name: "South Korean won", symbol: "₩", isWhole: true },
  LKR: { name: "Sri Lankan rupee" },
  MXN: { name: "Mexican peso", symbol: "MX$" },
  MYR: { name: "Malaysian ringgit", symbol: "RM" },
  NOK: { name: "Norwegian krone" },
  NPR: { name: "Nepalese rupee" },
  NZD: { name: "New Zealand dollar", symbol: "NZ$" },
  PHP: { name: "Philippine peso", symbol: "₱" },
  QAR: { name: "Qatari riyal" },
  SAR: { name: "Saudi riyal" },
  SEK: { name: "Swedish krona" },
  SGD: { name: "Singapore dollar", symbol: "S$" },
  THB: { name: "Thai baht", symbol: "฿" },
  ZAR: { name: "South African rand" },
} satisfies Record<string, CurrencyFacts>;

export type Currency = keyof typeof FACTS;
export const CURRENCIES: Record<Currency, CurrencyFacts> = FACTS;
export const CURRENCY_CODES = Object.keys(FACTS) as Currency[];
export const DEFAULT_CURRENCY: Currency = "INR";

export const currencySchema = z
  .string("Choose a currency")
  .trim()
  .toUpperCase()
  .pipe(z.enum(CURRENCY_CODES, `Currency must be one of ${CURRENCY_CODES.join(", ")}`));
