import type {ReactNode} from 'react';
import {Dimensions, StyleSheet, Text, TextInput, type TextProps} from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const {allowFontScaling = true, maxFontSizeMultiplier, style} = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const {fontSize, lineHeight} = StyleSheet.flatten(style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [style, scaledStyle]};
}

/** Emulates the system text size, which react-native-web fixes at 1. Call it before rendering. */
export function applyFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const {render} = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }

  // A resize replaces the window metrics. This listener runs before those of the app.
  const updateWindowMetrics = () => Object.assign(Dimensions.get('window'), {fontScale});
  updateWindowMetrics();
  Dimensions.addEventListener('change', updateWindowMetrics);
}
