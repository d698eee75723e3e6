import type { PaidPlanId, StoreId } from "@fingerpost/rules/plans";
import type pg from "pg";

export interface Purchase {
  /** The App Store's transaction id, or Google Play's purchase token. */
  receipt: string;
  store: StoreId;
  accountId: string;
  plan: PaidPlanId;
  expiresAt: number;
  refunded?: boolean;
  acknowledged?: boolean;
}

/** In the database, so that purchases outlive a restart. */
export async function createLedger(pool: pg.Pool): Promise<void> {
  await pool.query(`
    select pg_advisory_xact_lock(hashtext('fingerpost mailbox'));
    create schema if not exists dev;
    create table if not exists dev.purchases (id serial primary key, purchase jsonb not null)`);
}

export async function keepPurchase(pool: pg.Pool, purchase: Purchase): Promise<void> {
  await pool.query("insert into dev.purchases (purchase) values ($1)", [purchase]);
}

/** The purchases with these values, oldest first. */
export async function findPurchases(pool: pg.Pool, like: Partial<Purchase>): Promise<Purchase[]> {
  const { rows } = await pool.query<{ purchase: Purchase }>(
    "select purchase from dev.purchases where purchase @> $1 order by id",
    [like],
  );
  return rows.map(({ purchase }) => purchase);
}

export async function changePurchases(
  pool: pg.Pool,
  like: Partial<Purchase>,
  changes: Partial<Purchase>,
): Promise<void> {
  await pool.query("update dev.purchases set purchase = purchase || $2 where purchase @> $1", [
    like,
    changes,
  ]);
}
