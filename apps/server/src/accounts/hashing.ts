import { availableParallelism } from "node:os";

import { hashPassword } from "better-auth/crypto";
import fastq from "fastq";

import { unavailable } from "../http/refusals";

type Work = () => Promise<unknown>;

// A password takes a whole core for a while. Public pages keep most cores, and two of Node's four
// worker threads, however many people sign in at once.
const AT_ONCE = availableParallelism() > 4 ? 2 : 1;
const MAX_WAITING = 500;

const turns = fastq.promise((work: Work) => work(), AT_ONCE);
const lines = new Map<string, typeof turns>();

/**
 * Runs work that hashes or checks a password when its turn comes. Each network address waits in a
 * line of its own, so that a flood from one holds up nobody else.
 */
export async function inHashingTurn<Result>(
  ip: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const line = lines.get(ip) ?? fastq.promise((next: Work) => turns.push(next), AT_ONCE);
  if (line.length() + turns.length() >= MAX_WAITING) throw unavailable();
  lines.set(ip, line);
  try {
    return (await line.push(work)) as Result;
  } finally {
    if (line.idle()) lines.delete(ip);
  }
}

export function hashInTurn(ip: string, password: string): Promise<string> {
  return inHashingTurn(ip, () => hashPassword(password));
}
