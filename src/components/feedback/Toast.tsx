import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, FLOATING_SHADOW, radius, spacing, type Tone} from '../../theme';
import type {Action} from '../buttons/action';
import {Button} from '../buttons/Button';
import {IconTile} from '../display/IconTile';
import {Text} from '../Text';
import {getToneIcon} from './getToneIcon';

export interface ToastContent {
  message: string;
  /** Defaults to `success`. */
  tone?: Tone;
  action?: Action;
}

interface ToastProps extends ToastContent {
  onDismiss: () => void;
}

/** Covers the header rather than content or the keyboard, and lets touches through to it. */
export function Toast({message, tone = 'success', action, onDismiss}: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const handleActionPress = () => {
    onDismiss();
    action?.onPress();
  };

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[styles.position, {top: insets.top + spacing.xs}]}>
      <View style={styles.toast}>
        <View accessible role="status" style={styles.content}>
          <IconTile icon={getToneIcon(tone)} tone={tone} size={32} />
          <Text variant="bodyStrong" fill>
            {message}
          </Text>
        </View>
        {action && (
          <Button label={action.label} variant="link" size="small" onPress={handleActionPress} />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({colors}) => ({
  position: {position: 'absolute', left: spacing.sm, right: spacing.sm, pointerEvents: 'box-none'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    pointerEvents: 'none',
  },
}));
