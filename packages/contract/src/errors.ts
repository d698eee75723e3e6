import * as z from "zod";

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Messages by the dotted path of the field that they concern. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

/** The status of a call that got no answer. */
export const UNREACHABLE = 0;

/** A refusal, thrown by the server's handlers and again by the client. Its message can be shown. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string> | undefined;

  constructor(status: number, code: string, message: string, fields?: Record<string, string>) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  /** Whether the same call may succeed later. */
  get isPassing(): boolean {
    return [UNREACHABLE, 408, 429].includes(this.status) || this.status >= 500;
  }
}

export function unreachable(): ApiError {
  return new ApiError(UNREACHABLE, "unreachable", "Can't reach Fingerpost. Check your connection.");
}
