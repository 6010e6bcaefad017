/** The server's limits for an exchange rate, stored or typed. */
export const FX_RATE_RULES = { maxDecimals: 10, maximum: "9999999999.9999999999" };
