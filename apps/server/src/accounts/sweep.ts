import {
  accountLimits,
  challenges,
  sessions,
  verifications,
} from "@fingerpost/database/schema/accounts";
import { subHours } from "date-fns/subHours";
import { lt } from "drizzle-orm";

import type { Job } from "../jobs/job";

export const sweepAccounts: Job = {
  name: "sweep-accounts",
  schedule: "17 * * * *",
  async run({ db, now }) {
    // A code that expired lately can still be resent.
    await db.delete(challenges).where(lt(challenges.expiresAt, subHours(now(), 1)));
    await db.delete(verifications).where(lt(verifications.expiresAt, now()));
    // These two are dated by their libraries, which read the system's clock.
    await db.delete(sessions).where(lt(sessions.expiresAt, new Date()));
    await db.delete(accountLimits).where(lt(accountLimits.expire, Date.now()));
  },
};
