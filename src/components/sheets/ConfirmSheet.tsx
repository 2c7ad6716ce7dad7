import type {ReactElement, ReactNode} from 'react';
import {Button} from '../buttons/Button';
import {Text} from '../Text';
import {Sheet, type SheetControlProps} from './Sheet';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  disabledReason?: string | null;
  /** The owner closes the sheet, so it can stay open when the action fails. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive,
  disabledReason,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'dangerSolid' : 'primary'}
            disabledReason={disabledReason}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
        </>
      }>
      {message !== undefined && <Text color="muted">{message}</Text>}
      {children}
    </Sheet>
  );
}
