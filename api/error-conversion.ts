import { AxiosError, isAxiosError } from "axios";
import { z } from "zod";

import { ApiError } from "./errors";

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.array(z.object({ field: z.string(), code: z.string() })).default([]),
});

const CODES_BY_STATUS: Record<number, string> = { 413: "too_large", 429: "rate_limited" };

/** Converts an axios failure to an `ApiError`, and returns any other value unchanged. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (error.response === undefined) {
    const code = error.code === AxiosError.ECONNABORTED ? "timeout" : "offline";
    return new ApiError({ code, message: error.message, cause: error });
  }
  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(decodeErrorBody(data));
  if (body.success) return new ApiError({ ...body.data, status });
  // A proxy or a captive portal answered in place of the API.
  const code = CODES_BY_STATUS[status] ?? (status >= 500 ? "server_error" : "invalid_response");
  return new ApiError({ code, status, message: error.message, cause: error });
}

/** axios leaves the error body of a binary download unparsed. */
function decodeErrorBody(data: unknown): unknown {
  const body = data instanceof ArrayBuffer ? new TextDecoder().decode(data) : data;
  if (typeof body !== "string") return body;
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}
