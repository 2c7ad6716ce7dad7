import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {formatNumber} from '../../formatting';
import {createStyles, radius, spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';

interface ChipProps extends Pick<ViewProps, 'onLayout' | 'aria-label'> {
  label: string;
  count?: number;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  count,
  icon,
  role = 'button',
  isSelected = false,
  onPress,
  ...viewProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onSolid' : 'muted';
  return (
    <Touchable
      {...viewProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {count === undefined ? label : `${label} ${formatNumber(count)}`}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lays out chips on as many lines as they need. Their touch targets supply the vertical gap. */
export function ChipGroup({style, ...viewProps}: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().group, style]} />;
}

const useStyles = createStyles(({colors}) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs},
  label: {flexShrink: 1},
  target: {flexShrink: 1, justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
