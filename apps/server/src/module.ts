import type { Context } from "./context";
import type { Router } from "./http/router";
import type { Job } from "./jobs/job";

/** A subject's routes and jobs. Each has its own Fastify scope for hooks and body parsers. */
export interface Module {
  routes?(router: Router, context: Context): void | Promise<void>;
  jobs?: Job<never>[];
}
