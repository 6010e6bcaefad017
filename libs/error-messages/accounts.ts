export const accountErrorMessages: Record<string, string> = {
  email_taken: "That email address already has an account.",
  invalid_code: "That code is wrong, used or expired.",
  invalid_credentials: "That email and password don't match.",
  sign_up_closed: "This server doesn't take new organizations. Sign in, or ask for an invite.",
  wrong_password: "That password isn't right.",
};
