import { connect } from "@fingerpost/database/connection";

import { readSettings } from "../settings";
import { databaseRefusal, StartError } from "../start-error";
import type { Operator } from "./take-down";

/** Runs an operator's command on the page named on the command line, with the server's settings. */
export async function runPageCommand(
  command: (operator: Operator, name: string) => Promise<string>,
): Promise<void> {
  const [name, ...extra] = process.argv.slice(2);
  if (!name || extra.length > 0) throw new StartError("Name one page by its link, slug or id.");
  const settings = readSettings(process.env);
  const db = connect(settings.DATABASE_URL, ({ message }) => console.error(message));
  await db.$client.query("select").catch((error: unknown) => {
    throw databaseRefusal(settings.DATABASE_URL, error);
  });
  process.stdout.write(`${await command({ db, settings, now: () => new Date() }, name)}\n`);
  await db.$client.end();
}
