import type {ReactElement} from 'react';
import {Banner, EmptyState} from '../../../components';
import type {BluetoothProblem} from '../../../printing/bluetoothStatus';
import {PRINTER_ERROR_TEXT} from '../../../printing/printerErrorText';
import {useBluetoothAction} from '../../../printing/useBluetoothAction';
import type {PrinterDiscovery} from '../usePrinterDiscovery';

interface BluetoothProblemNoticeProps {
  problem: BluetoothProblem;
  /** Shows a banner instead of filling the screen. */
  isCompact: boolean;
  onRefresh: PrinterDiscovery['refreshStatus'];
}

export function BluetoothProblemNotice({
  problem,
  isCompact,
  onRefresh,
}: BluetoothProblemNoticeProps): ReactElement {
  const {title, message} = PRINTER_ERROR_TEXT[problem];
  const bluetoothAction = useBluetoothAction(problem);
  const action = bluetoothAction && {
    label: bluetoothAction.label,
    onPress: async () => {
      await bluetoothAction.onPress();
      await onRefresh('check');
    },
  };

  if (isCompact) {
    return <Banner tone="warning" icon="bluetooth-off" message={title} action={action} />;
  }
  return (
    <EmptyState
      icon="bluetooth-off"
      title={title}
      message={message}
      action={action}
      secondaryAction={{label: 'Check again', onPress: () => onRefresh('request')}}
    />
  );
}
