import type {ReactElement} from 'react';

import {useToast, type Action} from '../../../components';
import {describeChange, type FailureGroup} from '../../../features/pendingChanges';
import {getErrorText} from '../../../services/errorText';
import {useAppDispatch, useAppSelector} from '../../../store';
import {
  applyChangesAgain,
  canApplyAgain,
  canDiscard,
  canRetry,
  discardChanges,
  retryChanges,
  selectCurrentRole,
  type PendingChange,
} from '../../../sync';
import {useErrorToast} from '../../../sync/hooks';
import {ChangeDetails} from './ChangeDetails';
import {FailureCard} from './FailureCard';

const REASSIGNED_TEXT =
  'This order was given to another driver. If you delivered it, your manager is told and your payment and proof are kept. If you still have the parcel, bring it back to the shop.';

function getFailureReason({outcome, payload}: PendingChange, isDriver: boolean): string {
  if (outcome.status === 'rejected') {
    const wasReassigned =
      isDriver && payload.type === 'order.transition' && outcome.error.code === 'not_found';
    return wasReassigned ? REASSIGNED_TEXT : getErrorText(outcome.error);
  }
  return outcome.status === 'unanswered' && outcome.is_deferred
    ? "The server couldn't save this"
    : "No answer from the server, so this may have been saved. Retry won't save it twice.";
}

export function FailedChangesCard({group}: {group: FailureGroup}): ReactElement {
  const {first, changeIds} = group;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const isDriver = useAppSelector(selectCurrentRole) === 'driver';
  const title = useAppSelector(state => describeChange(state, first));

  const reapplyChanges = async () => {
    const refusal = await dispatch(applyChangesAgain(changeIds));
    if (refusal) {
      showError(refusal);
    } else {
      showToast('Applied again');
    }
  };

  let action: Action | undefined;
  if (canRetry(first)) {
    action = {label: 'Retry', onPress: () => dispatch(retryChanges(changeIds)).catch(showError)};
  } else if (canApplyAgain(first)) {
    action = {label: 'Apply again', onPress: () => reapplyChanges().catch(showError)};
  }

  return (
    <FailureCard
      title={title}
      reason={getFailureReason(first, isDriver)}
      action={action}
      onDiscard={canDiscard(first) ? () => dispatch(discardChanges(changeIds)) : undefined}>
      <ChangeDetails group={group} title={title} />
    </FailureCard>
  );
}
