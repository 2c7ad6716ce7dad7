import type {ReactElement} from 'react';
import {Banner} from '../../../components';
import {selectCanLeaveBusiness, selectIsLastAdmin} from '../../../features/team/teamSelectors';
import {useAppSelector} from '../../../store';
import {selectCurrentMember} from '../../../sync';
import {UnsentWorkWarning} from '../../components/account/UnsentWorkWarning';
import {RequestSheet, type RequestSheetProps} from '../../components/forms/RequestSheet';

/** Confirms an action that ends the user's own membership. */
export function EndMembershipSheet({
  disabledReason,
  children,
  ...sheetProps
}: RequestSheetProps): ReactElement {
  const canLeave = useAppSelector(selectCanLeaveBusiness);
  const isLastAdmin = useAppSelector(state => selectIsLastAdmin(state, selectCurrentMember(state)));
  return (
    <RequestSheet
      {...sheetProps}
      isDestructive
      disabledReason={canLeave ? disabledReason : "You're the only Admin"}>
      <UnsentWorkWarning consequence="Your team won't receive that work." />
      {isLastAdmin && (
        <Banner
          tone="warning"
          message={
            canLeave
              ? "You're the only Admin. Once you go, nobody can stop the business being deleted."
              : 'First make someone else an Admin in Team, or request data deletion for the business.'
          }
        />
      )}
      {canLeave && children}
    </RequestSheet>
  );
}
