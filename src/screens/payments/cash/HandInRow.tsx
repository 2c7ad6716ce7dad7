import type {ReactElement} from 'react';
import {ListRow, PendingTag, Row, Stack, Text} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {usePermission} from '../../../features/business/usePermission';
import type {ListedHandIn} from '../../../features/payments/useCashHandIns';
import {joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectMemberById} from '../../../sync';
import {DifferenceTag} from './DifferenceTag';

export function HandInRow({handIn}: {handIn: ListedHandIn}): ReactElement {
  const {formatMoney, formatDateTime} = useFormatter();
  const canSeeAllDrivers = usePermission('cash.receive');
  const driver = useAppSelector(state => selectMemberById(state, handIn.driver_member_id));
  const receiver = useAppSelector(state => selectMemberById(state, handIn.member_id));
  return (
    <ListRow
      title={canSeeAllDrivers ? (driver?.name ?? 'Driver') : 'Handed in'}
      subtitle={
        <>
          <Text variant="caption" color="muted">
            {joinDetails(formatDateTime(handIn.at), receiver && `to ${receiver.name}`)}
          </Text>
          {handIn.note ? <Text variant="caption">{handIn.note}</Text> : null}
          {handIn.isPending && (
            <Row>
              <PendingTag />
            </Row>
          )}
        </>
      }
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="bodyStrong">{formatMoney(handIn.received_cents)}</Text>
          <DifferenceTag cents={handIn.received_cents - handIn.expected_cents} />
        </Stack>
      }
    />
  );
}
