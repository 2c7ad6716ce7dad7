import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text, Touchable} from '../../../components';
import {
  DELIVERY_STATUSES,
  type DeliveryColumns,
  type DeliveryStatus,
} from '../../../features/dispatch/useDeliveryColumns';
import {formatNumber} from '../../../formatting';
import {COMPACT_MAX_FONT_SCALE, createStyles, spacing} from '../../../theme';
import {COLUMNS} from './columns';

interface ColumnTabsProps {
  columns: DeliveryColumns;
  value: DeliveryStatus;
  onChange: (status: DeliveryStatus) => void;
}

export function ColumnTabs({columns, value, onChange}: ColumnTabsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Delivery status" style={styles.bar}>
      {DELIVERY_STATUSES.map(status => {
        const {label} = COLUMNS[status];
        const count = columns[status].length;
        const isSelected = status === value;
        const countColor = isSelected ? 'link' : 'text';
        return (
          <Touchable
            key={status}
            role="tab"
            aria-label={`${label}, ${count}`}
            aria-selected={isSelected}
            onPress={() => onChange(status)}
            style={[styles.tab, isSelected && styles.selected]}>
            <Text
              variant="subheading"
              color={status === 'failed' && count > 0 ? 'danger' : countColor}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {formatNumber(count)}
            </Text>
            <Text
              variant="smallStrong"
              color={isSelected ? 'link' : 'muted'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: spacing.sm + spacing.xxs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: {borderBottomColor: colors.link},
}));
