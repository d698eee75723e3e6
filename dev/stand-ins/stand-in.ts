import type { Context } from "@fingerpost/server/context";
import type { FastifyInstance } from "fastify";

/** What takes the place of one subject's outside services. Tests may find controls on it too. */
export interface StandIn<Services> {
  services: Services;
  /** Adds its routes under /dev. */
  routes?(app: FastifyInstance, context: Context): void;
  stop?(): Promise<void>;
}

export interface StandInOptions {
  publicUrl: string;
  clock: () => Date;
}
