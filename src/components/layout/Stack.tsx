import type {ReactElement} from 'react';
import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';
import {spacing, type Spacing} from '../../theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = {gap: spacing[gap], alignItems: align, justifyContent: justify};
  return <View {...viewProps} style={[layout, fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
