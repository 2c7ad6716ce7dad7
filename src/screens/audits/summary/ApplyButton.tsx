import {useState, type ReactElement} from 'react';
import {Banner, Button, ConfirmSheet} from '../../../components';
import type {AuditCount} from '../../../domain';
import {groupCounts} from '../../../features/audits/auditGroups';
import {formatCount} from '../../../formatting';
import {useQueueChange} from '../../../sync/hooks';

interface ApplyButtonProps {
  auditId: string;
  counts: AuditCount[];
  hasFailedCount: boolean;
}

function getDisabledReason({counts, hasFailedCount}: ApplyButtonProps): string | null {
  if (hasFailedCount) {
    return "A count wasn't saved";
  }
  return counts.length === 0 ? 'Nothing counted' : null;
}

export function ApplyButton(props: ApplyButtonProps): ReactElement {
  const queueChange = useQueueChange();
  const [isConfirming, setIsConfirming] = useState(false);
  const changeCount = groupCounts(props.counts).differences.length;
  const disabledReason = getDisabledReason(props);

  return (
    <>
      <Button
        label={changeCount > 0 ? `Apply ${formatCount(changeCount, 'change')}` : 'Finish audit'}
        disabledReason={disabledReason}
        fill
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Apply this audit?"
        message={
          changeCount > 0
            ? `The stock of ${formatCount(changeCount, 'product')} will be corrected. This can't be undone.`
            : 'Everything counted so far matches, so the audit closes without changing stock.'
        }
        confirmLabel="Apply audit"
        disabledReason={disabledReason}
        onConfirm={() => queueChange({type: 'audit.apply', audit_id: props.auditId})}
        onClose={() => setIsConfirming(false)}>
        <Banner
          icon="cellphone-wireless"
          message="Counting on other phones too? Check that each shows Online first. Counts that arrive afterwards are refused."
        />
      </ConfirmSheet>
    </>
  );
}
