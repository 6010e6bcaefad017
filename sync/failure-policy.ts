import { ApiError, isOfflineError } from "@/api/errors";

const PAUSING_STATUSES = [401, 429];
const PAUSING_CODES = ["device_pending", "device_revoked"];

/** Whether every other request would fail for the same reason. */
export function isPausingFailure(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (isOfflineError(error) ||
      PAUSING_STATUSES.includes(error.status ?? 0) ||
      PAUSING_CODES.includes(error.code))
  );
}

/** Whether the API refused this request, so that repeating it unchanged cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || isPausingFailure(error)) return false;
  const isClientError = error.status !== null && error.status >= 400 && error.status < 500;
  return isClientError && error.code !== "invalid_response";
}
