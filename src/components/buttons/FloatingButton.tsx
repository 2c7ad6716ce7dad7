import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FLOATING_SHADOW, radius, spacing} from '../../theme';
import type {Action} from './action';
import {Button} from './Button';

const HEIGHT = 56;

export const FLOATING_BUTTON_CLEARANCE = HEIGHT + 2 * spacing.lg;

/** Pass it to Screen's `floatingButton`, which positions it and pads the content's end. */
export function FloatingButton({icon = 'plus', ...action}: Action): ReactElement {
  return <Button {...action} icon={icon} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: HEIGHT,
    paddingRight: 22,
    borderRadius: radius.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
