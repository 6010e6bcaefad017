export const accountErrorMessages: Record<string, string> = {};
