import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles, radius, spacing, type ForegroundColor} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from './Touchable';

const ICON_COLORS = {
  plain: 'muted',
  outlined: 'text',
  secondary: 'primary',
  onSolid: 'onSolid',
} as const satisfies Record<string, ForegroundColor>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `outlined` matches the height of a field, and `secondary` that of a Button. */
  variant?: keyof typeof ICON_COLORS;
  color?: ForegroundColor;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={badgeCount > 0 ? `${badgeCount} chosen` : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}>
      <Icon name={icon} size={24} color={color ?? ICON_COLORS[variant]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="smallStrong" color="onSolid" allowFontScaling={false}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.control},
  plain: {},
  onSolid: {},
  outlined: {
    width: 48,
    height: 48,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  secondary: {width: 52, height: 52, backgroundColor: tones.primary.tint},
  disabled: {opacity: 0.35},
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xxs,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
