import { ApiError } from "@fingerpost/contract/errors";

export function notFound(thing: string): ApiError {
  return new ApiError(404, "not_found", `${thing} not found`);
}

/** `field` is a dotted path into the request's body. */
export function invalid(field: string, message: string): ApiError {
  return new ApiError(400, "invalid", message, { [field]: message });
}

export function unavailable(): ApiError {
  return new ApiError(503, "unavailable", "Fingerpost is busy. Try again in a moment.");
}
