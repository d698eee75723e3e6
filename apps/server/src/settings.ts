import { createEnv } from "@t3-oss/env-core";
import * as z from "zod";

import { accountSettings } from "./accounts/services";
import { assistSettings } from "./assist/services";
import { mailSettings } from "./mail/services";
import { planSettings } from "./plans/services";
import { visitSettings } from "./visits/services";
import type { SettingsOf } from "./settings-shape";
import { StartError } from "./start-error";

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")]);

const shape = {
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      abort: true,
      error: "must be an address like https://example.com",
    })
    .refine((url) => new URL(url).pathname === "/", "must have no path")
    .transform((url) => new URL(url).origin),
  APP_SECRET: z.string().min(32, "needs at least 32 characters"),
  TRUST_PROXY: z
    .string()
    .transform((list) => (list.trim() === "none" ? [] : list.trim().split(/[\s,]+/)))
    .refine(
      (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success),
      "must be none, or the proxies' addresses or ranges separated by commas",
    ),
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  REPORT_EMAIL: z.email().optional(),
  ...accountSettings,
  ...assistSettings,
  ...mailSettings,
  ...planSettings,
  ...visitSettings,
};

export type Settings = SettingsOf<typeof shape>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  return createEnv({
    server: shape,
    runtimeEnv: { ...environment },
    emptyStringAsUndefined: true,
    onValidationError(issues) {
      const lines = issues.map(({ path, message }) => {
        const name = String(path?.[0]);
        return `  ${name}: ${environment[name] ? message : "is not set"}`;
      });
      throw new StartError(["Check these settings:", ...lines].join("\n"));
    },
  });
}
