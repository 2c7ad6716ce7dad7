import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../../theme';
import {IconTile} from '../display/IconTile';
import type {IconName} from '../Icon';
import {Text} from '../Text';
import {ListRow, type ListRowProps} from './ListRow';

interface SettingsRowProps extends Omit<ListRowProps, 'leading' | 'trailing' | 'titleColor'> {
  icon: IconName;
  /** `danger` also colours the title. */
  tone?: Tone;
  value?: string;
}

export function SettingsRow({
  icon,
  tone = 'primary',
  value,
  ...rowProps
}: SettingsRowProps): ReactElement {
  return (
    <ListRow
      hasChevron={rowProps.onPress !== undefined}
      {...rowProps}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      leading={<IconTile icon={icon} tone={rowProps.isDisabled ? 'neutral' : tone} size={36} />}
      trailing={
        value !== undefined && (
          <Text color="muted" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({value: {maxWidth: '40%'}});
