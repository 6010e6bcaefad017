export const timeErrorMessages: Record<string, string> = {};
