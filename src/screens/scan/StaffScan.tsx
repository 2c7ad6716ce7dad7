import type {ReactElement} from 'react';
import {Screen} from '../../components';
import {ScannerPanel} from '../../scanning';
import {LookupPanel} from './LookupPanel';
import {useCodeLookup} from './useCodeLookup';

export function StaffScan(): ReactElement {
  const {lookup, lookUpCode, clearLookup} = useCodeLookup();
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
        onScan={lookUpCode}
      />
    </Screen>
  );
}
