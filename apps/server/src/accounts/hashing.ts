import { availableParallelism } from "node:os";

import { hashPassword } from "better-auth/crypto";
import fastq from "fastq";

import { unavailable } from "../http/refusals";

// A password takes a whole core for a while. Public pages keep most cores, and two of Node's four
// worker threads, however many people sign in at once.
const AT_ONCE = availableParallelism() > 4 ? 2 : 1;
const MAX_WAITING = 500;

const turns = fastq.promise((work: () => Promise<unknown>) => work(), AT_ONCE);

/** Runs work that hashes or checks a password when its turn comes. */
export async function inHashingTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (turns.length() >= MAX_WAITING) throw unavailable();
  return turns.push(work) as Promise<Result>;
}

export function hashInTurn(password: string): Promise<string> {
  return inHashingTurn(() => hashPassword(password));
}
