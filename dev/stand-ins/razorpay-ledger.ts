import { randomBytes } from "node:crypto";

import type pg from "pg";

/** A Payment Link as Razorpay describes it, with the key that made it. */
export interface Link {
  id: string;
  key_id: string;
  key_secret: string;
  status: "created" | "paid" | "expired" | "cancelled";
  amount: number;
  amount_paid: number;
  currency: string;
  description: string;
  reference_id: string;
  expire_by: number;
  callback_url: string;
  short_url: string;
  payments: { payment_id: string; amount: number; status: "captured" }[] | null;
  refunded?: true;
}

export interface Ledger {
  create(): Promise<void>;
  find(part: object): Promise<Link | undefined>;
  keep(link: Link): Promise<Link>;
}

export function newId(prefix: string): string {
  return `${prefix}_${randomBytes(7).toString("hex")}`;
}

export function asPaid(link: Link): Link {
  const { amount } = link;
  const payment = { payment_id: newId("pay"), amount, status: "captured" } as const;
  return { ...link, status: "paid", amount_paid: amount, payments: [payment] };
}

export function paymentOf({ payments, amount, currency, refunded }: Partial<Link>): object {
  const { payment_id: id = newId("pay"), status = "failed" } = payments?.[0] ?? {};
  return { id, entity: "payment", amount, currency, status: refunded ? "refunded" : status };
}

/** In the database, so that links outlive a restart and every server sees the same ones. */
export function openLedger(pool: () => pg.Pool, clock: () => Date): Ledger {
  return {
    async create() {
      await pool().query(`
        select pg_advisory_xact_lock(hashtext('fingerpost mailbox'));
        create schema if not exists dev;
        create table if not exists dev.payment_links (id text primary key, link jsonb not null)`);
    },

    async find(part) {
      const { rows } = await pool().query<{ link: Link }>(
        "select link from dev.payment_links where link @> $1",
        [part],
      );
      const link = rows[0]?.link;
      const hasExpired = link?.status === "created" && link.expire_by * 1000 <= clock().getTime();
      return hasExpired ? { ...link, status: "expired" } : link;
    },

    async keep(link) {
      await pool().query(
        "insert into dev.payment_links values ($1, $2) on conflict (id) do update set link = $2",
        [link.id, link],
      );
      return link;
    },
  };
}
