export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { field: 12, card: 16, headline: 24, pill: 999 } as const;

/** Minimum width and height of anything that can be tapped, in points. */
export const TOUCH_TARGET = 44;
