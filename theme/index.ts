export { systemTextScale, textScale } from './textScale';

/** Every text colour has a contrast of 4.5 or more on `page`, `card` and its own tint. */
export const color = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  text: '#1A1A2E',
  detail: '#4A4A5E',
  muted: '#6B6B80',
  accent: '#0055CC',
  onAccent: '#FFFFFF',
  good: '#1B7A36',
  caution: '#9A5700',
  danger: '#C9251C',
  inputBorder: '#8A8A9E',
  hairline: '#DCDCE4',
  scrim: 'rgba(20, 20, 30, 0.45)',
} as const;

/** Pale grounds for chips and icon circles, by the colour of what sits on them. */
export const tint = {
  accent: '#E6F0FF',
  good: '#E8F6EC',
  caution: '#FFF3E0',
  danger: '#FEEFEE',
  detail: '#ECECF2',
} as const;

export type Tone = keyof typeof tint;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { input: 6, card: 10, dialog: 14, sheet: 20, round: 999 } as const;
export const typeSize = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, xxxl: 30 } as const;

export const shadow = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.22)' },
} as const;

/** The least width and height of anything that can be pressed. */
export const TARGET = 44;

/** In a wider window, the app is centred at this width. */
export const MAX_WIDTH = 480;

/** How far text may grow in the parts that do not scroll, so that they leave room for the content. */
export const FIXED_TEXT_SCALE = 1.3;
