import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import {
  getForegroundColor,
  typography,
  useTheme,
  type ForegroundColor,
  type TextVariant,
} from '../theme';

const MAX_FONT_SCALE = 2;
/** Lower limits keep headings near the size of doubled body text, and action bars short. */
const MAX_FONT_SCALES_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: 1.35,
  heading: 1.6,
  subheading: 1.8,
  button: 1.5,
};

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
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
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
