import {useState, type ReactElement} from 'react';
import {
  Avatar,
  Button,
  Card,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Stack,
  Text,
} from '../../../components';
import {sumBy, type Member} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {usePermission} from '../../../features/business/usePermission';
import {selectCashHolders} from '../../../features/payments/cashSelectors';
import {useAppSelector} from '../../../store';
import {HandInSheet} from './HandInSheet';

/** A manager sees every driver's cash. A driver's phone holds only their own member record. */
export function CashBalances(): ReactElement {
  const {formatMoney} = useFormatter();
  const canReceive = usePermission('cash.receive');
  const holders = useAppSelector(selectCashHolders);
  // A snapshot, so that cash taken while the manager counts stays with the driver.
  const [countedDriver, setCountedDriver] = useState<Member | null>(null);

  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon="cash" tone="success" size={52} />
          <Stack accessible gap="xxs" fill>
            <Text variant="overline" color="muted">
              {canReceive ? 'With your drivers' : 'To hand in to a manager'}
            </Text>
            <Text testID="cash-total" variant="title">
              {formatMoney(sumBy(holders, holder => holder.cash_in_hand_cents))}
            </Text>
          </Stack>
        </Row>
      </Card>
      {canReceive && holders.length > 0 && (
        <RowGroup>
          {holders.map(driver => (
            <ListRow
              key={driver.id}
              title={driver.name}
              subtitle={
                driver.cash_in_hand_cents === 0
                  ? 'Nothing to hand in'
                  : `Has ${formatMoney(driver.cash_in_hand_cents)}`
              }
              leading={<Avatar name={driver.name} />}
              control={
                driver.cash_in_hand_cents > 0 && (
                  <Button
                    label="Receive"
                    accessibilityLabel={`Receive cash from ${driver.name}`}
                    size="small"
                    onPress={() => setCountedDriver(driver)}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      )}
      {countedDriver && (
        <HandInSheet driver={countedDriver} onClose={() => setCountedDriver(null)} />
      )}
    </>
  );
}
