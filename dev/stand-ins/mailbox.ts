import { setTimeout as wait } from "node:timers/promises";

import { sendCode } from "@fingerpost/server/accounts/send-code";
import { sendMail } from "@fingerpost/server/mail/queue";
import type pg from "pg";

const MAX_MESSAGES = 200;
const POLL_MS = 15;
const MAX_WAIT_MS = 30_000;

/** A mail, or a text message to a phone number. */
export interface Message {
  to: string;
  subject: string;
  text: string;
  attachments: { filename: string; content: string }[];
  sentAt: string;
}

/** In the database, since any server that shares it may be the one to send a mail. */
export async function createMailbox(pool: pg.Pool): Promise<void> {
  await pool.query(`
    select pg_advisory_xact_lock(hashtext('fingerpost mailbox'));
    create schema if not exists dev;
    create table if not exists dev.mailbox (id serial primary key, message jsonb not null)`);
}

export async function keepMessage(pool: pg.Pool, message: Message): Promise<void> {
  await pool.query("insert into dev.mailbox (message) values ($1)", [message]);
}

async function idsBeingSent(pool: pg.Pool): Promise<string[]> {
  const { rows } = await pool.query<{ id: string }>(
    `select id from graphile_worker.jobs
     where task_identifier = any($1) and run_at <= now() and attempts < max_attempts`,
    [[sendMail.name, sendCode.name]],
  );
  return rows.map(({ id }) => id);
}

/** Newest first. Waits for whatever is on its way, so that no caller has to poll. */
export async function readMessages(pool: pg.Pool, to?: string): Promise<Message[]> {
  const deadline = AbortSignal.timeout(MAX_WAIT_MS);
  const awaited = new Set(await idsBeingSent(pool));
  while (!deadline.aborted && (await idsBeingSent(pool)).some((id) => awaited.has(id))) {
    await wait(POLL_MS);
  }
  const { rows } = await pool.query<{ message: Message }>(
    `select message from dev.mailbox
     where $1::text is null or lower(message->>'to') = lower(trim($1))
     order by id desc limit ${MAX_MESSAGES}`,
    [to || null],
  );
  return rows.map(({ message }) => message);
}
