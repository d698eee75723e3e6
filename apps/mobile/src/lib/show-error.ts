import { ApiError } from "@fingerpost/contract/errors";
import { toast } from "@fingerpost/ui";
import { router } from "expo-router";

/** Only the server's refusals are written for people to read. */
export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : "Something went wrong. Try again.";
}

/** A limit of the caller's own plan. One of someone else's plan has another code, and says whom to ask. */
export function isPlanLimit(error: unknown): boolean {
  return error instanceof ApiError && error.code === "plan_limit";
}

export function showError(error: unknown): void {
  if (!(error instanceof ApiError)) console.error(error);
  const message = errorMessage(error);
  if (isPlanLimit(error)) router.navigate({ pathname: "/plan", params: { reason: message } });
  else toast(message, { tone: "danger" });
}
