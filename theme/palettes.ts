/** Every text colour has a contrast of 4.5 or more on `page`, `card` and its own tint. */
const LIGHT = {
  scheme: 'light' as 'light' | 'dark',
  color: {
    page: '#F2F2F7',
    card: '#FFFFFF',
    text: '#1A1A2E',
    detail: '#4A4A5E',
    muted: '#66667A',
    accent: '#0055CC',
    onAccent: '#FFFFFF',
    good: '#1B7A36',
    caution: '#9A5700',
    danger: '#C9251C',
    inputBorder: '#8A8A9E',
    hairline: '#DCDCE4',
    /** The points of a crowded chart, and the bars that are not chosen. */
    faint: '#9DBEEC',
    scrim: 'rgba(20, 20, 30, 0.45)',
  },
  /** Pale grounds for chips and icon circles, by the colour of what sits on them. */
  tint: { accent: '#E6F0FF', good: '#E8F6EC', caution: '#FFF3E0', danger: '#FEEFEE', detail: '#ECECF2' },
  shadow: {
    card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
    floating: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.22)' },
  },
};

export type Theme = typeof LIGHT;
export type ColorName = keyof Theme['color'];
export type Tone = keyof Theme['tint'];

const DARK: Theme = {
  scheme: 'dark',
  color: {
    page: '#0F0F16',
    card: '#1E1E29',
    text: '#F2F2F7',
    detail: '#C6C6D4',
    muted: '#A4A4B6',
    accent: '#7FB4FF',
    onAccent: '#0A1428',
    good: '#6FD48A',
    caution: '#FFBE5C',
    danger: '#FF948C',
    inputBorder: '#77778C',
    hairline: '#383848',
    faint: '#46648F',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tint: { accent: '#1D2E4B', good: '#183222', caution: '#382A12', danger: '#421F1E', detail: '#30303F' },
  shadow: {
    card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.35)' },
    floating: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.55)' },
  },
};

export const THEMES = { light: LIGHT, dark: DARK };
