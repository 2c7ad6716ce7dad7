import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable, type IconName} from '../components';
import {spacing} from '../theme';

interface DrawerRowProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function DrawerRow({label, icon, onPress}: DrawerRowProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <Icon name={icon} size={24} />
      <Text variant="bodyStrong" fill>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
  },
});
