export const syncErrorMessages: Record<string, string> = {};
