import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {Screen} from '../../components';
import {ScannerPanel, type Scan} from '../../scanning';
import {LookupPanel} from './LookupPanel';
import {useCodeLookup} from './useCodeLookup';

export function StaffScan(): ReactElement {
  const {lookup, lookUpCode, clearLookup} = useCodeLookup();

  const handleScan = (scan: Scan) => {
    // The keyboard and the result do not both fit on a small screen.
    if (scan.source === 'manual') {
      Keyboard.dismiss();
    }
    lookUpCode(scan);
  };

  return (
    <Screen
      title="Scan"
      layout="fixed"
      footer={
        lookup && (
          <LookupPanel
            lookup={lookup}
            onLookUp={value => lookUpCode({value})}
            onClose={clearLookup}
          />
        )
      }>
      <ScannerPanel
        layout="fill"
        hint={lookup ? undefined : 'Scan a product or an order label'}
        onScan={handleScan}
      />
    </Screen>
  );
}
