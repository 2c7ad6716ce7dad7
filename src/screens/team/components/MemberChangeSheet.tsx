import {useState, type ReactElement} from 'react';
import {Banner} from '../../../components';
import type {Member} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {selectDriverOrderCount} from '../../../features/team/teamSelectors';
import {useAppSelector} from '../../../store';
import {RequestSheet, type RequestSheetProps} from '../../components/forms/RequestSheet';
import {ReplacementDriverPicker} from './ReplacementDriverPicker';

interface MemberChangeSheetProps extends Omit<RequestSheetProps, 'sendRequest'> {
  member: Member;
  sendRequest: (replacement: {replacement_driver_id?: string | null}) => Promise<unknown>;
}

/** Confirms a role change or removal, and first asks where a driver's open orders go. */
export function MemberChangeSheet({
  member,
  sendRequest,
  ...sheetProps
}: MemberChangeSheetProps): ReactElement {
  const {formatMoney} = useFormatter();
  const orderCount = useAppSelector(state => selectDriverOrderCount(state, member.id));
  const [replacementId, setReplacementId] = useState<string | null>();
  return (
    <RequestSheet
      {...sheetProps}
      disabledReason={
        orderCount > 0 && replacementId === undefined ? 'Choose where the orders go' : null
      }
      sendRequest={() => sendRequest({replacement_driver_id: replacementId})}>
      {member.cash_in_hand_cents > 0 && (
        <Banner
          tone="warning"
          icon="cash"
          message={`${member.name} still holds ${formatMoney(member.cash_in_hand_cents)} in cash.`}
        />
      )}
      {orderCount > 0 && (
        <ReplacementDriverPicker
          driverId={member.id}
          orderCount={orderCount}
          value={replacementId}
          onChange={setReplacementId}
        />
      )}
    </RequestSheet>
  );
}
