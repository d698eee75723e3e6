import { setTimeout as pause } from "node:timers/promises";

import { driverError } from "@fingerpost/database/errors";
import { sql } from "drizzle-orm";
import {
  Logger,
  makeWorkerUtils,
  parseCronItems,
  run,
  runMigrations,
  type RunnerOptions,
  type SharedOptions,
  type Task,
} from "graphile-worker";

import type { Context } from "../context";
import type { Job } from "./job";

const CONCURRENT_JOBS = 6;
const RESTART_DELAY_MS = 2_000;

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
  return async (payload) => {
    try {
      await job.run(context, payload as never);
    } catch (error) {
      throw driverError(error);
    }
  };
}

export function migrateJobs(context: Context): Promise<void> {
  return runMigrations(workerOptions(context));
}

/** A runner gives up when it can't record how a job ended, as happens while PostgreSQL is away. */
async function keepRunning(options: RunnerOptions): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const stopped = new Promise((resolve) => stopping.signal.addEventListener("abort", resolve));
  let runner = await run(options);

  async function supervise(): Promise<void> {
    while (!stopping.signal.aborted) {
      const ended = Promise.allSettled([runner.promise]);
      await Promise.race([
        stopped,
        ended.then(() => pause(RESTART_DELAY_MS, null, { ref: false })),
      ]);
      if (!stopping.signal.aborted) runner = await run(options).catch(() => runner);
    }
    // It refuses to stop twice.
    await Promise.allSettled([runner.stop()]);
  }

  const supervision = supervise();
  return () => {
    stopping.abort();
    return supervision;
  };
}

/** Gives the function that stops it. */
export function startWorker(context: Context, jobs: Job<never>[]): Promise<() => Promise<void>> {
  const all = [freeAbandonedJobs, clearFailedJobs, ...jobs];
  return keepRunning({
    ...workerOptions(context),
    // Unbatched, a failure to record a job's end is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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
}
