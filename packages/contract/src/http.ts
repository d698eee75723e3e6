import { MINUTE_MS, SECOND_MS } from "@fingerpost/rules/time";
import axios, { type AxiosResponse } from "axios";

import type { Transport } from "./client";
import { ApiError, errorBodySchema, unreachable } from "./errors";
import { type Route, successStatus } from "./route";
import { routes } from "./table";

/** Carries the server's clock, in milliseconds, on every answer to a signed-in call. */
export const SERVER_TIME_HEADER = "x-server-time";

const CALL_TIMEOUT_MS = 45 * SECOND_MS;
const FILE_TIMEOUT_MS = 5 * MINUTE_MS;

interface HttpOptions {
  baseUrl: string;
  getToken?: () => string | null | undefined;
  /** Told the token that the server no longer accepts. */
  onUnauthorized?: (token: string) => void;
  onServerTime?: (milliseconds: number) => void;
  headers?: Record<string, string>;
}

/** An answer that is not ours, such as a Wi-Fi login page, counts as no answer. */
function refusal({ status, data }: AxiosResponse): ApiError {
  const error = errorBodySchema.safeParse(data).data?.error;
  return error ? new ApiError(status, error.code, error.message, error.fields) : unreachable();
}

function isSuccess(route: Route, { status, headers }: AxiosResponse): boolean {
  if (!route.response) return status === successStatus(route);
  const mediaType = route.produces ?? "application/json";
  return status < 300 && String(headers["content-type"]).startsWith(mediaType);
}

export function httpTransport(options: HttpOptions): Transport {
  const http = axios.create({
    baseURL: options.baseUrl,
    headers: options.headers,
    validateStatus: null,
  });

  return async (name, { params = {}, query, body, signal, onProgress }) => {
    const route: Route = routes[name];
    const token = options.getToken?.();
    const response = await http
      .request({
        method: route.method,
        url: route.path.replace(/:(\w+)/g, (_, key: string) =>
          encodeURIComponent(params[key] ?? ""),
        ),
        params: query,
        data: body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body === undefined && { "Content-Type": false }),
        },
        timeout: route.upload || route.produces ? FILE_TIMEOUT_MS : CALL_TIMEOUT_MS,
        signal,
        onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      })
      .catch(() => {
        throw unreachable();
      });

    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverTime) options.onServerTime?.(serverTime);
    if (isSuccess(route, response)) return route.response ? response.data : undefined;

    const error = refusal(response);
    if (token && error.status === 401 && route.access !== "public") options.onUnauthorized?.(token);
    throw error;
  };
}
