import type {TextStyle} from 'react-native';

export const spacing = {none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export type Spacing = keyof typeof spacing;

export const radius = {tile: 12, control: 14, card: 20, sheet: 28, pill: 999} as const;

export const MIN_TOUCH_SIZE = 44;

/** Font scale limit for text in bars and tiles, whose size cannot follow the text. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const FLOATING_SHADOW = '0 6px 18px rgba(15, 23, 42, 0.24)';

export const typography = {
  title: {fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3},
  subheading: {fontSize: 17, lineHeight: 22, fontWeight: '700'},
  button: {fontSize: 16, lineHeight: 20, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 20},
  bodyStrong: {fontSize: 15, lineHeight: 20, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 18},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  small: {fontSize: 12, lineHeight: 16},
  smallStrong: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
