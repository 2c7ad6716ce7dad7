import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, FLOATING_SHADOW, radius, spacing, type Tone} from '../../theme';
import type {Action} from '../buttons/action';
import {Button} from '../buttons/Button';
import {IconTile} from '../display/IconTile';
import {Text} from '../Text';
import {getToneIcon} from './getToneIcon';

const ENTRANCE = FadeIn.duration(150);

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
    <View style={[styles.toast, {top: insets.top + spacing.xs}]}>
      <Animated.View entering={ENTRANCE} style={[StyleSheet.absoluteFill, styles.background]} />
      <Animated.View entering={ENTRANCE} accessible role="status" style={styles.content}>
        <IconTile icon={getToneIcon(tone)} tone={tone} size={32} />
        <Text variant="bodyStrong" fill>
          {message}
        </Text>
      </Animated.View>
      {action && (
        <Button label={action.label} variant="link" size="small" onPress={handleActionPress} />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  toast: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    pointerEvents: 'box-none',
  },
  background: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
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
