import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Colors,
  type Tone,
  type ToneColors,
} from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  tones: ToneColors;
}

export type ForegroundColor = 'text' | 'muted' | 'link' | 'onSolid' | Tone;

export const lightTheme: Theme = {scheme: 'light', colors: lightColors, tones: lightTones};

export const darkTheme: Theme = {scheme: 'dark', colors: darkColors, tones: darkTones};

export function getForegroundColor(theme: Theme, color: ForegroundColor): string {
  switch (color) {
    case 'muted':
      return theme.colors.textMuted;
    case 'text':
    case 'link':
    case 'onSolid':
      return theme.colors[color];
    default:
      return theme.tones[color].text;
  }
}
