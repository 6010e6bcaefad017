export const csvErrorMessages: Record<string, string> = {};
