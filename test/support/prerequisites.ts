// Runs ahead of the tests, so that something missing gets one message, not a failure per test.

import { databaseUrlFor, dropDatabase, ensureDatabase } from "@fingerpost/dev/server/database";
import { exitOnStartError } from "@fingerpost/server/process";

import { chromiumOptions } from "./chromium";

async function checkPrerequisites() {
  chromiumOptions();
  const databaseUrl = databaseUrlFor(`fingerpost_test_${process.pid}`);
  await ensureDatabase(databaseUrl);
  await dropDatabase(databaseUrl);
}

await checkPrerequisites().catch(exitOnStartError);
