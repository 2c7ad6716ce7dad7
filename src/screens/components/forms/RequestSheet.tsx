import {useState, type ComponentProps, type ReactElement} from 'react';
import {Banner, ConfirmSheet} from '../../../components';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {getErrorText} from '../../../services/errorText';

export type RequestSheetProps = Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isOpen' | 'onConfirm'
> & {sendRequest: () => Promise<unknown>};

/** Confirms an online-only action. It closes when the request succeeds, and otherwise shows why not. */
export function RequestSheet({
  sendRequest,
  disabledReason,
  children,
  ...sheetProps
}: RequestSheetProps): ReactElement {
  const offlineReason = useOfflineReason();
  const [errorText, setErrorText] = useState<string>();
  const confirmAction = () => {
    setErrorText(undefined);
    return sendRequest().then(
      () => sheetProps.onClose(),
      error => setErrorText(getErrorText(error)),
    );
  };
  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen
      disabledReason={offlineReason ?? disabledReason}
      onConfirm={confirmAction}>
      {children}
      {errorText !== undefined && <Banner tone="danger" message={errorText} />}
    </ConfirmSheet>
  );
}
