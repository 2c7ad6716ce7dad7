import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {createStyles, radius} from '../../theme';
import {Touchable} from '../buttons/Touchable';

const THUMB_TRAVEL = 18;
const THUMB_TRANSITION = {transitionProperty: 'transform', transitionDuration: 140} as const;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({label, value, onChange, isDisabled}: SwitchProps): ReactElement {
  const styles = useStyles();
  const transform = [{translateX: value ? THUMB_TRAVEL : 0}];
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, THUMB_TRANSITION, {transform}]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {justifyContent: 'center'},
  disabled: {opacity: 0.45},
  track: {width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.switchOff},
  trackOn: {backgroundColor: colors.switchOn},
  thumb: {width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onSolid},
}));
