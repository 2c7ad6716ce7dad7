import type {ReactElement} from 'react';
import {Banner, useAnnouncement} from '../../../components';
import type {Audit} from '../../../domain';
import {groupCounts} from '../../../features/audits/auditGroups';
import {formatCount} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectIsPending} from '../../../sync';
import {useAuditDate} from '../useAuditDate';

interface ResultNoticesProps {
  audit: Audit;
  /** The skipped products that no later audit has covered. */
  recountCount: number;
}

export function ResultNotices({audit, recountCount}: ResultNoticesProps): ReactElement {
  const closedDate = useAuditDate(audit);
  const isPending = useAppSelector(state => selectIsPending(state, audit.id));
  const changeCount = groupCounts(audit.counts).differences.length;
  const title = audit.status === 'applied' ? 'Audit applied' : 'Audit discarded';
  useAnnouncement(title);

  if (audit.status !== 'applied') {
    return (
      <Banner
        tone="neutral"
        icon="trash-can-outline"
        title={title}
        message={`${closedDate}. Stock was not changed.`}
      />
    );
  }
  if (isPending) {
    return (
      <Banner
        icon="cloud-upload-outline"
        title="Applied on this phone"
        message="The final figures, and anything to recount, appear once it has synced."
      />
    );
  }
  const changeText =
    changeCount > 0
      ? `Stock corrected for ${formatCount(changeCount, 'product')}`
      : 'No stock changed';
  return (
    <>
      <Banner tone="success" title={title} message={`${closedDate}. ${changeText}.`} />
      {recountCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(recountCount, 'product')} skipped`}
          message="Stock was adjusted after the count, or some were in a parcel waiting to be unpacked. Recount to be sure."
        />
      )}
    </>
  );
}
