export const projectErrorMessages: Record<string, string> = {};
