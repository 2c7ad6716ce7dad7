import type {ReactElement} from 'react';
import {Button, RowGroup, SettingsRow} from '../../components';
import type {PrinterConfig} from '../printerConfig';

interface SelectedPrinterRowProps {
  printer: PrinterConfig | null;
  onChange: () => void;
}

export function SelectedPrinterRow({printer, onChange}: SelectedPrinterRowProps): ReactElement {
  const label = printer ? 'Change' : 'Set up';
  return (
    <RowGroup>
      <SettingsRow
        icon="printer-pos-outline"
        tone={printer ? 'success' : 'neutral'}
        title={printer?.name ?? 'No printer yet'}
        subtitle={printer ? `Paired · ${printer.width_mm} mm` : 'Pair one to print'}
        control={
          <Button
            label={label}
            accessibilityLabel={`${label} printer`}
            variant="link"
            size="small"
            onPress={onChange}
          />
        }
      />
    </RowGroup>
  );
}
