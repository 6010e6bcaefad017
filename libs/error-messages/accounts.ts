const SIGNED_OUT_MESSAGE = "You were signed out. Sign in again to continue.";

export const accountErrorMessages: Record<string, string> = {
  device_pending: "An administrator has to authorize this device first.",
  device_revoked: "An administrator removed this device's access.",
  email_taken: "That email address already has an account.",
  invalid_code: "That code is wrong, used or expired.",
  invalid_credentials: "That email and password don't match.",
  invalid_token: SIGNED_OUT_MESSAGE,
  session_ended: SIGNED_OUT_MESSAGE,
  sign_up_closed: "This server doesn't take new organizations. Sign in, or ask for an invite.",
  wrong_password: "That password isn't right.",
};
