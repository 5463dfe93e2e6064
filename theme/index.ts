export { THEMES, type ColorName, type Theme, type Tone } from './palettes';
export { EXTRA_TEXT_SCALE } from './extraTextScale';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { input: 6, card: 10, dialog: 14, sheet: 20, round: 999 } as const;
export const typeSize = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, xxxl: 30 } as const;

/** The least width and height of anything that can be pressed. */
export const TARGET = 44;

/** In a wider window, the app is centred at this width. */
export const MAX_WIDTH = 480;

/** How far text may grow in the parts that do not scroll, so that they leave room for the content. */
export const FIXED_TEXT_SCALE = 1.3;
