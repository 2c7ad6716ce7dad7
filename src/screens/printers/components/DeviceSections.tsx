import type {ReactElement} from 'react';
import {Card, IconTile, Row, SectionHeader, SkeletonList, Stack, Text} from '../../../components';
import type {PrinterConfig} from '../../../printing/printerConfig';
import type {PrinterDiscovery} from '../usePrinterDiscovery';
import {usePrinterPairing} from '../usePrinterPairing';
import {DeviceList} from './DeviceList';
import {ScanStatusCard} from './ScanStatusCard';

interface DeviceSectionsProps {
  discovery: PrinterDiscovery;
  selectedDeviceId: string | undefined;
  onPaired: (printer: PrinterConfig) => void;
}

export function DeviceSections({
  discovery,
  selectedDeviceId,
  onPaired,
}: DeviceSectionsProps): ReactElement {
  const pairing = usePrinterPairing(onPaired);
  const {bluetoothStatus, scanStatus, scanDevices} = discovery;
  const pairedDevices = discovery.pairedDevices.filter(({id}) => id !== selectedDeviceId);
  const nearbyDevices = discovery.nearbyDevices.filter(({id}) => id !== selectedDeviceId);
  const hasPrinter = selectedDeviceId !== undefined;
  const isScanning = scanStatus === 'scanning';

  if (bluetoothStatus === 'checking') {
    return <SkeletonList />;
  }
  return (
    <>
      {!hasPrinter && <PairingInstructions />}
      {pairedDevices.length > 0 && <SectionHeader title="Paired with this phone" />}
      <DeviceList devices={pairedDevices} pairing={pairing} />
      <SectionHeader
        title="Nearby"
        action={hasPrinter && !isScanning ? {label: 'Scan', onPress: scanDevices} : undefined}
      />
      <DeviceList devices={nearbyDevices} pairing={pairing} />
      {(isScanning || nearbyDevices.length === 0) && (
        <ScanStatusCard
          scanStatus={scanStatus}
          hasOtherDevices={hasPrinter || pairedDevices.length > 0}
        />
      )}
    </>
  );
}

function PairingInstructions(): ReactElement {
  return (
    <Card>
      <Row gap="lg">
        <IconTile icon="printer-pos-outline" size={56} />
        <Stack gap="xs" fill>
          <Text variant="subheading">Pair a printer</Text>
          <Text variant="caption" color="muted">
            Switch on your 58 or 80 mm thermal printer and choose it below. It prints a test page.
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
