import {useWindowDimensions} from 'react-native';
import {COMPACT_MAX_FONT_SCALE} from '../../theme';

interface TextScale {
  /** True when two texts no longer fit side by side. */
  hasLargeText: boolean;
  /** Returns the line count that holds as much text as `lineCount` does at the default size. */
  scaleLineCount(lineCount: number): number;
}

export function useTextScale(): TextScale {
  const {fontScale} = useWindowDimensions();
  return {
    hasLargeText: fontScale > COMPACT_MAX_FONT_SCALE,
    scaleLineCount: lineCount => Math.ceil(lineCount * fontScale),
  };
}
