import {getBusinessDay, type Audit} from '../../domain';
import {useFormatter} from '../../features/business/useFormatter';
import {formatRelativeDay} from '../../formatting';

/** Returns when the audit was closed, or started if it is open: "Today, 9:12". */
export function useAuditDate(audit: Pick<Audit, 'started_at' | 'closed_at'>): string {
  const {today, utcOffsets, formatTime} = useFormatter();
  const timestamp = audit.closed_at ?? audit.started_at;
  const day = formatRelativeDay(getBusinessDay(timestamp, utcOffsets), today);
  return `${day}, ${formatTime(timestamp)}`;
}
