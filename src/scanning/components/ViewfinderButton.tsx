import type {ReactElement} from 'react';
import {Icon, Touchable, type IconName} from '../../components';
import {createStyles, radius, spacing} from '../../theme';
import {VIEWFINDER_COLORS} from './viewfinderColors';

interface ViewfinderButtonProps {
  icon: IconName;
  label: string;
  edge: 'top' | 'bottom';
  isActive?: boolean;
  onPress: () => void;
}

export function ViewfinderButton({
  icon,
  label,
  edge,
  isActive,
  onPress,
}: ViewfinderButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, styles[edge], isActive && styles.active]}>
      <Icon name={icon} color="onSolid" />
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    position: 'absolute',
    right: spacing.md,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: VIEWFINDER_COLORS.buttonBorder,
    backgroundColor: VIEWFINDER_COLORS.button,
  },
  top: {top: spacing.md},
  bottom: {bottom: spacing.md},
  active: {backgroundColor: colors.primary},
}));
