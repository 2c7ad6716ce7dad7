import type {ReactElement} from 'react';
import {Banner} from '../../../components';
import {selectCanLeaveBusiness} from '../../../features/team/teamSelectors';
import {useAppSelector} from '../../../store';
import {RequestSheet, type RequestSheetProps} from './RequestSheet';
import {UnsentWorkWarning} from './UnsentWorkWarning';

/** Confirms an action that ends the user's own membership. */
export function DepartureSheet({
  disabledReason,
  children,
  ...sheetProps
}: RequestSheetProps): ReactElement {
  const canLeave = useAppSelector(selectCanLeaveBusiness);
  return (
    <RequestSheet
      {...sheetProps}
      isDestructive
      disabledReason={canLeave ? disabledReason : "You're the only Admin"}>
      <UnsentWorkWarning consequence="Your team won't receive that work." />
      {canLeave ? (
        children
      ) : (
        <Banner
          tone="warning"
          message="First make someone else an Admin in Team, or request data deletion for the business."
        />
      )}
    </RequestSheet>
  );
}
