import type {ReactElement} from 'react';
import type {SheetControlProps} from '../../../components';
import {leaveBusiness} from '../../../features/account/endMembership';
import {useAppDispatch} from '../../../store';
import {EndMembershipSheet} from './EndMembershipSheet';

export function LeaveBusinessSheet({onClose}: SheetControlProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <EndMembershipSheet
      title="Leave this business?"
      message="You keep your account, and can create or join another business. To come back you need a new invite."
      confirmLabel="Leave business"
      onClose={onClose}
      sendRequest={() => dispatch(leaveBusiness())}
    />
  );
}
