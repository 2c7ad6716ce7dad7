export type {Tone} from './colors';
export * from './createStyles';
export * from './metrics';
export * from './ThemeProvider';
export {getForegroundColor, type ForegroundColor} from './themes';
