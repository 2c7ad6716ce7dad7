import {useState, type ReactElement} from 'react';
import {Button, IconButton, Row, useIsCompactWidth} from '../../../components';
import {formatCount} from '../../../formatting';
import {AssignSheet} from '../assign/AssignSheet';
import {SelectionScanner} from './SelectionScanner';
import type {DispatchSelection} from './useDispatchSelection';

export function AssignBar({selection}: {selection: DispatchSelection}): ReactElement {
  const isCompact = useIsCompactWidth();
  const [openSheet, setOpenSheet] = useState<'scanner' | 'assign' | null>(null);
  const {orders} = selection;
  const closeSheet = () => setOpenSheet(null);

  const assignButton = (
    <Button
      label={
        orders.length > 0
          ? `Assign driver to ${formatCount(orders.length, 'order')}`
          : 'Assign driver'
      }
      icon={isCompact || orders.length === 0 ? undefined : 'account-arrow-right-outline'}
      disabledReason={orders.length === 0 ? 'Select or scan orders' : null}
      fill
      onPress={() => setOpenSheet('assign')}
    />
  );

  return (
    <Row>
      <IconButton
        icon="barcode-scan"
        label="Scan labels"
        variant="secondary"
        onPress={() => setOpenSheet('scanner')}
      />
      {assignButton}
      {openSheet === 'scanner' && (
        <SelectionScanner
          onSelect={selection.setSelected}
          footer={assignButton}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'assign' && (
        <AssignSheet orders={orders} onResult={selection.replace} onClose={closeSheet} />
      )}
    </Row>
  );
}
