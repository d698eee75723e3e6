import { AUTH_PROVIDERS, type IdentityProvider } from "@fingerpost/rules/accounts";
import { PLAN_IDS } from "@fingerpost/rules/plans";
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "../columns";

// better-auth sets the shape of the first four tables, so some of their columns stay empty.

const times = {
  createdAt: instant().notNull().defaultNow(),
  updatedAt: instant().notNull().defaultNow(),
};

/** A row exists only once its address is confirmed. */
export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(true),
  name: text().notNull().default(""),
  image: text(),
  authProvider: text({ enum: AUTH_PROVIDERS }).notNull().default("email"),
  twoStepEnabled: boolean().notNull().default(false),
  /** A confirmed number for two-step codes. */
  phone: text(),
  /** Spares each request a look for invitations to accept. */
  mayBeInvited: boolean().notNull().default(true),
  plan: text({ enum: PLAN_IDS }).notNull().default("free"),
  planExpiresAt: instant(),
  ...times,
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Useless without its signature, which only the device holds. */
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
    ...times,
  },
  (table) => [index().on(table.userId)],
);

/** A way in: a password (the provider `credential`), or a Google or Apple subject. */
export const logins = pgTable(
  "logins",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    providerId: text().$type<"credential" | IdentityProvider>().notNull(),
    accountId: text().notNull(),
    password: text(),
    /** Sealed, and kept only to be revoked when the account is deleted. */
    refreshToken: text(),
    accessToken: text(),
    idToken: text(),
    accessTokenExpiresAt: instant(),
    refreshTokenExpiresAt: instant(),
    scope: text(),
    ...times,
  },
  (table) => [unique().on(table.providerId, table.accountId), index().on(table.userId)],
);

/** Holds the nonces of the identity tokens that have been used. */
export const verifications = pgTable("verifications", {
  id: uuid().primaryKey().defaultRandom(),
  identifier: text().notNull().unique(),
  value: text().notNull(),
  expiresAt: instant().notNull(),
  ...times,
});

/** What the right code brings about. */
export type Intent =
  | { kind: "signUp" | "resetPassword"; passwordHash: string }
  | { kind: "linkIdentity"; provider: IdentityProvider; subject: string }
  | { kind: "twoStep" | "confirmPhone" };

export const challenges = pgTable(
  "challenges",
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    /** Set when the code goes by text message. */
    phone: text(),
    intent: jsonb().$type<Intent>().notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** In the shape and column order that rate-limiter-flexible writes. */
export const accountLimits = pgTable("account_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
