interface ApiFieldError {
  field: string;
  code: string;
}

interface ApiErrorDetails {
  code: string;
  message: string;
  status?: number;
  fields?: ApiFieldError[];
  cause?: unknown;
}

/** A failed call. `message` is technical: show users the result of `getErrorMessage`. */
export class ApiError extends Error {
  readonly code: string;
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly fields: ApiFieldError[];

  constructor({ code, message, status, fields = [], cause }: ApiErrorDetails) {
    super(message, { cause });
    this.name = "ApiError";
    this.code = code;
    this.status = status ?? null;
    this.fields = fields;
  }
}

export function createOfflineError(): ApiError {
  return new ApiError({ code: "offline", message: "The device has no network connection." });
}

/** Whether `error`, or one of its fields, has `code`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return (
    error instanceof ApiError &&
    (error.code === code || error.fields.some((field) => field.code === code))
  );
}

/** Whether the device has no connection, or has one over which the server did not answer. */
export function isOfflineError(error: unknown): boolean {
  return hasErrorCode(error, "offline") || hasErrorCode(error, "timeout");
}
