import type {ReactElement} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {radius, spacing, useTheme} from '../../theme';
import {Row, Stack} from '../layout/Stack';
import {RowGroup} from '../lists/RowGroup';

const PULSE_ANIMATION = {
  animationName: {to: {opacity: 0.45}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({width = '100%', height = 14}: SkeletonProps): ReactElement {
  const {tones} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.block,
        {width, height, backgroundColor: tones.neutral.tint},
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

export function SkeletonList({rowCount = 6}: {rowCount?: number}): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={40} height={40} />
            <Stack gap="sm" fill>
              <Skeleton width="70%" />
              <Skeleton width="40%" height={10} />
            </Stack>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {borderRadius: radius.tile},
  row: {paddingVertical: spacing.lg},
});
