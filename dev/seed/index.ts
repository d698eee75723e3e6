import { users } from "@fingerpost/database/schema/accounts";

import type { DevServer } from "../server/start";
import { signUp } from "./accounts";
import { seedContacts } from "./contacts";
import { seedDesign } from "./design";
import { TEST_LOGINS } from "./logins";
import { makeSample } from "./sample";
import { seedSelling } from "./selling";
import { setPlan } from "./set-plan";
import { seedTeam } from "./team";
import { seedVisits } from "./visits";

async function seed(server: DevServer): Promise<void> {
  await signUp(server, TEST_LOGINS.free);
  const owner = await signUp(server, TEST_LOGINS.premium);
  await setPlan(server, owner.user.id, "premium");
  const sample = await makeSample(server, owner);
  for (const addPart of [seedDesign, seedContacts, seedSelling, seedTeam, seedVisits]) {
    await addPart(sample);
  }
}

/** Fills a database that has no account yet. Servers that start together take turns. */
export async function seedOnce(server: DevServer): Promise<void> {
  const { db } = server.context;
  const turn = await db.$client.connect();
  try {
    await turn.query("select pg_advisory_lock(hashtext('fingerpost seed'))");
    if ((await db.$count(users)) === 0) await seed(server);
  } finally {
    turn.release(true);
  }
}
