import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Avatar, IconTile, ListRow, Text, useIsCompactWidth} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import type {ReportPeriod} from '../../../services/generatedApi';
import {useOpenPeriodOrders} from '../useOpenPeriodOrders';
import type {DayCloseRow} from './dayCloseSections';

interface AmountRowProps {
  row: DayCloseRow;
  period: ReportPeriod;
}

export function AmountRow({
  row: {label, cents, detail, icon, tone, target},
  period,
}: AmountRowProps): ReactElement {
  const navigation = useNavigation();
  const {formatMoney} = useFormatter();
  const isCompact = useIsCompactWidth();
  const openOrders = useOpenPeriodOrders(period);
  const tile = icon ? <IconTile icon={icon} tone={tone} /> : <Avatar name={label} />;

  const openTarget = () => {
    if (target === 'cash') {
      navigation.navigate('Cash');
    } else {
      openOrders(target?.unpaid ? `Unpaid ${label.toLowerCase()}` : label, target);
    }
  };

  return (
    <ListRow
      title={label}
      subtitle={detail}
      leading={!isCompact && tile}
      trailing={<Text variant="bodyStrong">{formatMoney(cents)}</Text>}
      hasChevron={target !== undefined}
      onPress={target && openTarget}
    />
  );
}
