import { DAY_MS, HOUR_MS, MINUTE_MS } from "@fingerpost/rules/time";

import { defineLimit } from "../http/account-limits";

export const passwordTries = defineLimit("tries", 10, 15 * MINUTE_MS);
export const codesSent = defineLimit("codes sent", 10, HOUR_MS);
/** Without it, asking for code after code would buy five more guesses each time. */
export const wrongCodes = defineLimit("wrong codes", 25, DAY_MS);
/** Sign-ups and resets mail any address. This lets a whole hall sign up behind one network address. */
export const mailsFromNetwork = defineLimit("requests from this network", 2000, HOUR_MS);
