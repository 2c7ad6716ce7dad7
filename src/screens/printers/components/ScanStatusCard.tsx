import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {Button, Card, IconTile, Row, Text} from '../../../components';
import {usePlatform, type PrinterTransportType} from '../../../platform';
import {PRINTER_ERROR_TEXT} from '../../../printing/printerErrorText';
import {useTheme} from '../../../theme';
import type {ScanStatus} from '../usePrinterDiscovery';

const NOT_FOUND_HINTS: Record<PrinterTransportType, string> = {
  classic: 'On Android 11 and older, Location must be on too.',
  ble: 'An iPhone finds only printers that have Bluetooth LE (4.0 or later).',
};

interface ScanStatusCardProps {
  scanStatus: ScanStatus;
  hasOtherDevices: boolean;
}

export function ScanStatusCard({scanStatus, hasOtherDevices}: ScanStatusCardProps): ReactElement {
  const {colors} = useTheme();
  const transport = usePlatform().printer;
  const isScanning = scanStatus === 'scanning';

  if (isScanning || scanStatus === 'idle') {
    return (
      <Card>
        <Row gap="md">
          {isScanning && <ActivityIndicator aria-hidden color={colors.link} />}
          <Text color="muted" fill>
            {isScanning
              ? 'Looking for printers. This takes about 10 seconds.'
              : 'Scan to find another printer.'}
          </Text>
        </Row>
      </Card>
    );
  }

  const notFoundText = {
    title: hasOtherDevices ? 'No other printers found' : 'No printers found',
    message: `${PRINTER_ERROR_TEXT.connection_failed.message} ${NOT_FOUND_HINTS[transport.type]}`,
  };
  const {title, message} =
    scanStatus === 'failed' ? PRINTER_ERROR_TEXT.discovery_failed : notFoundText;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="printer-search" tone="warning" />
        <Text role="heading" variant="subheading" fill>
          {title}
        </Text>
      </Row>
      <Text variant="caption" color="muted">
        {message}
      </Text>
      <Button
        label="Open Bluetooth settings"
        variant="secondary"
        size="small"
        onPress={() => transport.openBluetoothSettings()}
      />
    </Card>
  );
}
