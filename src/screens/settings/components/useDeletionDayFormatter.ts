import {addDays, DELETION_DELAY_DAYS, getBusinessDay} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatLongDay} from '../../../formatting';

export function useDeletionDayFormatter(): (requestedAt: string) => string {
  const {utcOffsets} = useFormatter();
  return requestedAt =>
    formatLongDay(addDays(getBusinessDay(requestedAt, utcOffsets), DELETION_DELAY_DAYS));
}
