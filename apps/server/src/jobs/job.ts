import type { Queries } from "@fingerpost/database/connection";
import { sql } from "drizzle-orm";

import type { Context } from "../context";

/** Work kept in PostgreSQL. One that throws is tried again, after longer and longer waits. */
export interface Job<Payload = void> {
  name: string;
  /** Counts the first try. Without it there are 25, over about three days. */
  maxAttempts?: number;
  /** Someone is waiting for it, so it goes ahead of the others. */
  isUrgent?: boolean;
  /** A crontab time, for a job that runs by itself. */
  schedule?: string;
  run(context: Context, payload: Payload): Promise<void>;
}

interface QueueOptions {
  delaySeconds?: number;
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** Jobs of one queue run one at a time. */
  queue?: string;
}

type Queueable<Payload> = Pick<Job<Payload>, "name" | "maxAttempts"> & Partial<Job<Payload>>;

/** One job for each payload, in one statement. Given a transaction, they exist only if that commits. */
export async function queueJobs<Payload>(
  db: Queries,
  job: Queueable<Payload>,
  payloads: Payload[],
  { delaySeconds = 0, key, queue }: QueueOptions = {},
): Promise<void> {
  if (payloads.length === 0) return;
  await db.execute(sql`
    select from graphile_worker.add_jobs(array(
      select (
        ${job.name}, payload, ${queue ?? null}, now() + make_interval(secs => ${delaySeconds}),
        ${job.maxAttempts ?? null}, ${key ?? null}, ${job.isUrgent ? -1 : 0}, null
      )::graphile_worker.job_spec
      from json_array_elements(${JSON.stringify(payloads.map((payload) => payload ?? {}))}) payload
    ))`);
}

export function queueJob<Payload>(
  db: Queries,
  job: Queueable<Payload>,
  payload: Payload,
  options?: QueueOptions,
): Promise<void> {
  return queueJobs(db, job, [payload], options);
}
