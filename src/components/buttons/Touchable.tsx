import {useId, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme';
import {isSecondTapOfOtherControl, recordTap} from './doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch size and a pressed state. */
export function Touchable({
  style,
  role = 'button',
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const controlId = useId();

  const handlePress = (event: GestureResponderEvent) => {
    if (event && isSecondTapOfOtherControl(event, controlId)) {
      return;
    }
    onPress?.(event);
    // Recorded after `onPress`, which compares this tap with the previous one.
    if (event) {
      recordTap(event, controlId);
    }
  };

  return (
    <Pressable
      role={role}
      {...pressableProps}
      onPress={handlePress}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.65},
});
