import {useState, type ReactElement} from 'react';
import {Button, ConfirmSheet} from '../../../components';
import {countRemainingAsZero} from '../../../features/audits/auditActions';
import {formatCount} from '../../../formatting';
import {useAppDispatch} from '../../../store';
import {useErrorToast} from '../../../sync/hooks';

interface CountAsZeroButtonProps {
  auditId: string;
  productCount: number;
}

export function CountAsZeroButton({auditId, productCount}: CountAsZeroButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  return (
    <>
      <Button
        label="Count these as zero"
        icon="numeric-0-box-multiple-outline"
        variant="secondary"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Count ${formatCount(productCount, 'product')} as zero?`}
        message="Do this only once every shelf has been counted. Applying the audit then records that none of these were found."
        confirmLabel="Count as zero"
        isDestructive
        onConfirm={() => dispatch(countRemainingAsZero(auditId)).then(closeSheet, showError)}
        onClose={closeSheet}
      />
    </>
  );
}
