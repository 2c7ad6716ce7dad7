import type {ReactElement} from 'react';
import {ActivityIndicator, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  createStyles,
  getForegroundColor,
  radius,
  spacing,
  useTheme,
  type ForegroundColor,
} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import type {Action} from './action';
import {Touchable} from './Touchable';
import {useSinglePress} from './useSinglePress';

const LABEL_COLORS = {
  primary: 'onSolid',
  secondary: 'primary',
  danger: 'danger',
  dangerSolid: 'onSolid',
  link: 'link',
  onSolid: 'onSolid',
} as const satisfies Record<string, ForegroundColor>;

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  /** Set automatically while a promise returned by `onPress` is pending. */
  isLoading?: boolean;
  /** Disables the button, and is shown under its label. */
  disabledReason?: string | null;
  /** Shares the remaining width of a row. */
  fill?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabledReason,
  fill,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const {handlePress, isPending} = useSinglePress(onPress);
  const isBusy = isLoading || isPending;
  const isDisabled = Boolean(disabledReason);
  const color = isDisabled ? 'neutral' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      accessibilityHint={disabledReason ?? undefined}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && variant !== 'link' && styles.disabled,
        fill && styles.fill,
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />}
      {!isBusy && icon && <Icon name={icon} size={size === 'small' ? 18 : 22} color={color} />}
      <View style={styles.labels}>
        <Text variant={size === 'small' ? 'bodyStrong' : 'button'} color={color} align="center">
          {label}
        </Text>
        {isDisabled && (
          <Text
            variant="small"
            color={color}
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {disabledReason}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  labels: {flexShrink: 1},
  fill: {flexGrow: 1, flexShrink: 1},
  regular: {minHeight: 52, paddingHorizontal: spacing.lg},
  small: {paddingHorizontal: 14},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: tones.primary.tint},
  danger: {backgroundColor: tones.danger.tint},
  dangerSolid: {backgroundColor: colors.dangerSolid},
  link: {paddingHorizontal: spacing.xs},
  onSolid: {backgroundColor: colors.solidOverlay},
  disabled: {backgroundColor: tones.neutral.tint},
}));
