import { ApiError } from "@fingerpost/contract/errors";

import { errorMessage } from "../../lib/show-error";

/** The arguments for a form's `setError`: beside the slug if it is at fault, else for the whole. */
export function slugRefusal(error: unknown): ["slug" | "root", { message: string }] {
  const message = error instanceof ApiError ? error.fields?.slug : undefined;
  return message ? ["slug", { message }] : ["root", { message: errorMessage(error) }];
}
