export const reportErrorMessages: Record<string, string> = {};
