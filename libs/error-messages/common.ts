const SERVER_FAILURE_MESSAGE = "Something went wrong on our side. Try again in a moment.";

export const commonErrorMessages: Record<string, string> = {
  offline: "You're offline. Connect and try again.",
  timeout: "The server took too long to answer. Please try again.",
  permission_denied: "You don't have permission to do that.",
  not_found: "This item no longer exists, or you can't see it.",
  branch_denied: "This belongs to a branch that you're not part of.",
  validation_failed: "Some details aren't valid. Check them and try again.",
  missing: "A required detail is missing.",
  date_out_of_range: "Choose a date from 1970 to 2099.",
  invalid_cursor: "The rest of this list couldn't be loaded. Pull down to refresh it.",
  conflict: "Someone changed this at the same moment. Please try again.",
  id_conflict: "This can't be saved. Discard it and enter it again.",
  too_large: "That's too large to send.",
  internal_error: SERVER_FAILURE_MESSAGE,
  database_unavailable: SERVER_FAILURE_MESSAGE,
  server_error: SERVER_FAILURE_MESSAGE,
  invalid_response: "The server sent something unexpected. Try again, or update the app.",
  rate_limited: "Too many attempts. Wait a few minutes and try again.",
};
