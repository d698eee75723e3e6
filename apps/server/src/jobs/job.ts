import type { Queries } from "@fingerpost/database/connection";
import { sql } from "drizzle-orm";

import type { Context } from "../context";

/** Work kept in PostgreSQL. One that throws is tried again, after longer and longer waits. */
export interface Job<Payload = void> {
  name: string;
  /** Counts the first try. Without it there are 25, over about three days. */
  maxAttempts?: number;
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

/** Given a transaction, the job exists only if that commits. */
export async function queueJob<Payload>(
  db: Queries,
  job: Pick<Job<Payload>, "name" | "maxAttempts"> & Partial<Job<Payload>>,
  payload: Payload,
  { delaySeconds = 0, key, queue }: QueueOptions = {},
): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload ?? {})}::json,
      queue_name => ${queue ?? null},
      run_at => now() + make_interval(secs => ${delaySeconds}),
      max_attempts => ${job.maxAttempts ?? null},
      job_key => ${key ?? null}
    )`);
}
