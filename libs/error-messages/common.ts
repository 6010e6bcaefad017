export const commonErrorMessages: Record<string, string> = {
  offline: "You're offline. Connect and try again.",
  timeout: "The server took too long to answer. Please try again.",
  permission_denied: "You don't have permission to do that.",
  not_found: "This item no longer exists, or you can't see it.",
  rate_limited: "Too many attempts. Wait a few minutes and try again.",
};
