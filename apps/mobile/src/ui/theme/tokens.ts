export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { sm: 6, md: 10, lg: 14, pill: 999 } as const;

/** Minimum width and height of anything that can be tapped, in density-independent pixels. */
export const TOUCH_TARGET_SIZE = 48;
