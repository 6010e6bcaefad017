export const expenseErrorMessages: Record<string, string> = {};
