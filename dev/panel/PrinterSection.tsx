import {useSyncExternalStore, type ReactElement} from 'react';
import {Paper} from '../../src/printing/components/Paper';
import type {PanelProps} from './panelProps';
import {Section} from './Section';
import {Toggle} from './Toggle';

const VISIBLE_PRINTOUT_COUNT = 5;
const PAPER_WIDTH = 250;

export function PrinterSection({platform: {printer}}: PanelProps): ReactElement {
  const state = useSyncExternalStore(printer.subscribe, printer.getState);
  const latestPrintouts = state.printouts.slice(-VISIBLE_PRINTOUT_COUNT).reverse();
  return (
    <Section title="Printer">
      <Toggle
        label="Bluetooth"
        isOn={state.adapterState === 'on'}
        onChange={isOn => printer.setState({adapterState: isOn ? 'on' : 'off'})}
      />
      <Toggle
        label="Printer power"
        isOn={state.isPoweredOn}
        onChange={isPoweredOn => printer.setState({isPoweredOn})}
      />
      <Toggle
        label="Accept pairing"
        isOn={state.isPairingAccepted}
        onChange={isPairingAccepted => printer.setState({isPairingAccepted})}
      />
      {state.parseError && <p role="alert">{state.parseError}</p>}
      {latestPrintouts.length === 0 && <p>Printed paper appears here, newest first.</p>}
      <div className="printouts">
        {latestPrintouts.map(({rows, columnCount}, index) => (
          <Paper key={index} rows={rows} columnCount={columnCount} width={PAPER_WIDTH} />
        ))}
      </div>
    </Section>
  );
}
