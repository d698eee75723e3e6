export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export type Space = keyof typeof space;

export const radius = { small: 10, control: 14, card: 18, sheet: 24, full: 999 } as const;

export const DURATION_MS = { quick: 120, base: 240, slow: 340 } as const;

export const TOUCH_PT = 44;
export const CONTROL_HEIGHT_PT = 48;
export const WIDE_FROM_PT = 1000;
export const PREVIEW_WIDTH_PT = 440;
export const MAX_FONT_SCALE = 2;
