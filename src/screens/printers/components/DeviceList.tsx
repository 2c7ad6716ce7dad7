import type {ReactElement} from 'react';
import {Banner, Button, RowGroup, SettingsRow} from '../../../components';
import type {PrinterDevice} from '../../../platform';
import {PRINTER_ERROR_TEXT} from '../../../printing/printerErrorText';
import type {PrinterPairing} from '../usePrinterPairing';

/** Fits a whole MAC address, and enough of an iOS UUID to tell two printers apart. */
const DISPLAYED_ID_LENGTH = 17;

interface DeviceListProps {
  devices: PrinterDevice[];
  pairing: PrinterPairing;
}

export function DeviceList({devices, pairing}: DeviceListProps): ReactElement {
  const {attempt, pairDevice} = pairing;
  return (
    <>
      {attempt?.errorCode && devices.some(({id}) => id === attempt.device.id) && (
        <Banner
          tone="danger"
          {...PRINTER_ERROR_TEXT[attempt.errorCode]}
          action={{label: 'Try again', onPress: () => pairDevice(attempt.device)}}
        />
      )}
      {devices.length > 0 && (
        <RowGroup>
          {devices.map(device => (
            <DeviceRow key={device.id} device={device} pairing={pairing} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function DeviceRow({
  device,
  pairing,
}: {
  device: PrinterDevice;
  pairing: PrinterPairing;
}): ReactElement {
  const {attempt, pairDevice} = pairing;
  const name = device.name ?? 'Unnamed device';
  const label = device.isPaired ? 'Use' : 'Pair';
  const pairingDeviceId = attempt && !attempt.errorCode ? attempt.device.id : null;
  const isPairing = pairingDeviceId === device.id;
  const isDisabled = pairingDeviceId !== null && !isPairing;
  return (
    <SettingsRow
      icon={device.isPaired ? 'bluetooth-connect' : 'bluetooth'}
      title={name}
      subtitle={isPairing ? 'Pairing…' : device.id.slice(-DISPLAYED_ID_LENGTH)}
      isDisabled={isDisabled}
      control={
        !isDisabled && (
          <Button
            label={label}
            accessibilityLabel={`${label} ${name}`}
            variant="secondary"
            size="small"
            isLoading={isPairing}
            onPress={() => pairDevice(device)}
          />
        )
      }
    />
  );
}
