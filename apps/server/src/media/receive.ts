import { ApiError } from "@fingerpost/contract/errors";
import { uploadFieldsSchema } from "@fingerpost/contract/routes/media";
import { MAX_PICTURE_BYTES, PICTURE_REFUSALS } from "@fingerpost/rules/media";
import type { FastifyError, FastifyRequest } from "fastify";
import type * as z from "zod";

import { invalid } from "../http/refusals";

export type Upload = z.output<typeof uploadFieldsSchema> & { file: Buffer };

const FORM_OVERHEAD_BYTES = 64 * 1024;
const LIMITS = { fileSize: MAX_PICTURE_BYTES, files: 1, fields: 8, fieldSize: 1024 };

function tooLarge(): ApiError {
  return new ApiError(413, "too_large", PICTURE_REFUSALS.tooManyBytes);
}

function noFile(): ApiError {
  return invalid("file", "Send one picture, as the field “file” of a multipart form");
}

async function readForm(request: FastifyRequest): Promise<Record<string, unknown>> {
  const form = new Map<string, unknown>();
  for await (const part of request.parts({ limits: LIMITS })) {
    form.set(part.fieldname, part.type === "file" ? await part.toBuffer() : part.value);
  }
  return Object.fromEntries(form);
}

export async function receiveUpload(request: FastifyRequest): Promise<Upload> {
  const announcedBytes = Number(request.headers["content-length"]);
  if (announcedBytes > MAX_PICTURE_BYTES + FORM_OVERHEAD_BYTES) throw tooLarge();

  const { file, ...fields } = await readForm(request).catch(({ code }: FastifyError) => {
    throw code === "FST_REQ_FILE_TOO_LARGE" ? tooLarge() : noFile();
  });
  if (!Buffer.isBuffer(file)) throw noFile();
  return { ...uploadFieldsSchema.parse(fields), file };
}
