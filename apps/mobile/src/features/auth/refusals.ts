import { ApiError } from "@fingerpost/contract/errors";

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
