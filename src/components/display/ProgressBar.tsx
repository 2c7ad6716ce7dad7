import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {createStyles, radius, useTheme} from '../../theme';

const FILL_TRANSITION = {transitionProperty: 'width', transitionDuration: 240} as const;

interface ProgressBarProps {
  value: number;
  max: number;
  /** The accessible name. */
  label: string;
  color?: 'progress' | 'link' | 'chart';
}

export function ProgressBar({
  value,
  max,
  label,
  color = 'progress',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const percentage = max > 0 ? Math.min(Math.max(value / max, 0), 1) * 100 : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          FILL_TRANSITION,
          {width: `${percentage}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({tones}) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
  fill: {height: '100%', borderRadius: radius.pill},
}));
