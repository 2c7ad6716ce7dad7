import type {ReactElement} from 'react';
import {Icon, Text, Touchable, type IconName} from '../components';
import {createStyles, radius, spacing} from '../theme';

interface DrawerRowProps {
  label: string;
  icon: IconName;
  isActive?: boolean;
  onPress: () => void;
}

export function DrawerRow({label, icon, isActive, onPress}: DrawerRowProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'primary' : 'text';
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.row, isActive && styles.active]}>
      <Icon name={icon} size={24} color={color} />
      <Text variant="bodyStrong" color={color} fill>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({tones}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  active: {backgroundColor: tones.primary.tint},
}));
