import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile, ListRow, Text} from '../../../components';
import {sumBy} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {selectCashHolders} from '../../../features/payments/cashSelectors';
import {useAppSelector} from '../../../store';
import {spacing} from '../../../theme';

/** The cash that one driver holds, or with a null `driverId` all of them. */
export function CashTotalRow({driverId}: {driverId: string | null}): ReactElement {
  const navigation = useNavigation();
  const {formatMoney} = useFormatter();
  const holders = useAppSelector(selectCashHolders).filter(
    ({id}) => driverId === null || id === driverId,
  );
  return (
    <View style={styles.row}>
      <ListRow
        title="Cash in hand"
        leading={<IconTile icon="cash" tone="success" />}
        trailing={
          <Text variant="subheading">
            {formatMoney(sumBy(holders, holder => holder.cash_in_hand_cents))}
          </Text>
        }
        hasChevron
        onPress={() => navigation.navigate('Cash')}
      />
    </View>
  );
}

// The screen's footer and the row both have vertical padding.
const styles = StyleSheet.create({row: {marginVertical: -spacing.md}});
