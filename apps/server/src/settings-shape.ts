import { createPrivateKey } from "node:crypto";

import * as z from "zod";

import { StartError } from "./start-error";

/** The checked values of a subject's settings. */
export type SettingsOf<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;

export const privateKeySchema = z.string().transform((pem, check) => {
  try {
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    check.addIssue("must be the text of a private key file");
    return z.NEVER;
  }
});

/** For a service whose settings only work together. Gives undefined when none of them is set. */
export function allOrNone<Settings, Name extends keyof Settings & string>(
  settings: Settings,
  names: Name[],
): Required<Pick<Settings, Name>> | undefined {
  const given = names.find((name) => settings[name]);
  const missing = names.filter((name) => !settings[name]);
  if (!given) return undefined;
  if (missing.length > 0) throw new StartError(`${given} also needs ${missing.join(", ")}.`);
  return settings as Required<Pick<Settings, Name>>;
}
