import { driverError } from "@fingerpost/database/errors";
import { sql } from "drizzle-orm";
import {
  Logger,
  makeWorkerUtils,
  parseCronItems,
  run,
  runMigrations,
  type SharedOptions,
  type Task,
} from "graphile-worker";

import type { Context } from "../context";
import type { Job } from "./job";

const CONCURRENT_JOBS = 6;

// A killed process would otherwise keep its jobs for four hours.
const freeAbandonedJobs: Job = {
  name: "free-abandoned-jobs",
  schedule: "* * * * *",
  async run({ db }) {
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'
      ))`);
  },
};

const clearFailedJobs: Job = {
  name: "clear-failed-jobs",
  schedule: "41 3 * * *",
  async run(context) {
    const utils = await makeWorkerUtils(workerOptions(context));
    await utils
      .cleanup({ tasks: ["DELETE_PERMAFAILED_JOBS", "GC_JOB_QUEUES"] })
      .finally(utils.release);
  },
};

function workerOptions({ db, log }: Context): SharedOptions {
  const logger = new Logger(() => (level, message) => {
    log[level === "error" ? "error" : "debug"](message);
  });
  return { pgPool: db.$client, logger };
}

function taskFor(context: Context, job: Job<never>): Task {
  return async (payload, { job: { attempts, max_attempts } }) => {
    try {
      await job.run(context, payload as never, { isLast: attempts >= max_attempts });
    } catch (error) {
      throw driverError(error);
    }
  };
}

export function migrateJobs(context: Context): Promise<void> {
  return runMigrations(workerOptions(context));
}

/** Gives the function that stops it. */
export async function startWorker(
  context: Context,
  jobs: Job<never>[],
): Promise<() => Promise<void>> {
  const all = [freeAbandonedJobs, clearFailedJobs, ...jobs];
  const runner = await run({
    ...workerOptions(context),
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    taskList: Object.fromEntries(all.map((job) => [job.name, taskFor(context, job)])),
    parsedCronItems: parseCronItems(
      all.flatMap(({ name, schedule }) =>
        // The next scheduled run is the retry.
        schedule ? { task: name, match: schedule, options: { jobKey: name, maxAttempts: 1 } } : [],
      ),
    ),
  });
  return () => runner.stop();
}
