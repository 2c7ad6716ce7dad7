import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton, Row, Text, Touchable} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import type {ChartPoint} from '../../../features/reports/chartPoints';
import {formatCount} from '../../../formatting';
import {radius, spacing, useTheme} from '../../../theme';

interface SelectedPointProps {
  point: ChartPoint;
  pointCount: number;
  onSelect: (index: number) => void;
}

/** The figures of one chart point. Its arrows reach every point without a precise tap. */
export function SelectedPoint({point, pointCount, onSelect}: SelectedPointProps): ReactElement {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {formatMoney} = useFormatter();

  const openOrders = () =>
    navigation.navigate('ReportOrders', {
      heading: 'All orders',
      caption: point.label,
      query: {createdFrom: point.starts_at, createdTo: point.ends_at},
    });

  return (
    <Row gap="none" style={[styles.panel, {backgroundColor: colors.background}]}>
      <IconButton
        icon="chevron-left"
        label="Earlier"
        isDisabled={point.index === 0}
        onPress={() => onSelect(point.index - 1)}
      />
      <Touchable aria-live="polite" onPress={openOrders} style={styles.figures}>
        <Text variant="caption" color="muted" align="center">
          {point.label}
        </Text>
        <Row gap="xs" align="baseline" justify="center" wrap>
          <Text variant="subheading">{formatMoney(point.sales_cents)}</Text>
          <Text variant="small" color="muted">
            was {formatMoney(point.previousCents)}
          </Text>
        </Row>
        <Text variant="captionStrong" color="link" align="center">
          {formatCount(point.order_count, 'order')}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label="Later"
        isDisabled={point.index === pointCount - 1}
        onPress={() => onSelect(point.index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {borderRadius: radius.control},
  figures: {flex: 1, paddingVertical: spacing.sm},
});
