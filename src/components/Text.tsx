import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import {
  getForegroundColor,
  typography,
  useTheme,
  type ForegroundColor,
  type TextVariant,
} from '../theme';

/** Body text can double. Headings stop at this size, as both systems enlarge them less. */
const MAX_SCALED_FONT_SIZE = 32;
const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row, and wraps or truncates inside it. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const maxScale = Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[
        styles.base,
        typography[variant],
        {color: getForegroundColor(theme, color), textAlign: align},
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: {fontVariant: ['tabular-nums']},
  fill: {flex: 1},
});
