import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow, Row, Stack, Tag, Text, useIsCompactWidth} from '../../../components';
import {DAYS_PER_WEEK} from '../../../domain';
import {ProductPhoto} from '../../../features/photos';
import {describeDaysLeft, describeSalesRate} from '../../../features/reports/reorderText';
import {formatNumber, joinDetails} from '../../../formatting';
import type {ReorderItem} from '../../../services/generatedApi';
import type {Tone} from '../../../theme';

const MAX_URGENT_DAY_COUNT = 2;

function getUrgencyTone({stock, days_left}: ReorderItem): Tone {
  const dayCount = stock <= 0 ? 0 : (days_left ?? Infinity);
  if (dayCount <= MAX_URGENT_DAY_COUNT) {
    return 'danger';
  }
  return dayCount <= DAYS_PER_WEEK ? 'warning' : 'neutral';
}

export function ReorderRow({item}: {item: ReorderItem}): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompactWidth();
  return (
    <ListRow
      title={item.name}
      subtitle={
        <Stack gap="xs">
          <Text variant="caption" color="muted">
            {joinDetails(`${formatNumber(item.stock)} in stock`, describeSalesRate(item))}
          </Text>
          <Row>
            <Tag label={describeDaysLeft(item)} tone={getUrgencyTone(item)} icon="timer-sand" />
          </Row>
        </Stack>
      }
      leading={!isCompact && <ProductPhoto productId={item.product_id} name={item.name} />}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="small" color="muted">
            Order
          </Text>
          <Text variant="heading">{formatNumber(item.reorder_qty)}</Text>
        </Stack>
      }
      onPress={() => navigation.navigate('ProductDetail', {productId: item.product_id})}
    />
  );
}
