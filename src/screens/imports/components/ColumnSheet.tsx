import type {ReactElement} from 'react';

import {GroupedRow, List, RadioRow, Sheet} from '../../../components';
import type {FieldMapping} from '../../../features/imports/columnMapping';
import type {ImportPreview} from '../../../services/generatedApi';
import {FIELD_LABELS} from '../labels';

interface ColumnSheetProps {
  mapping: FieldMapping;
  columns: ImportPreview['columns'];
  onSelect: (mapping: FieldMapping) => void;
  onClose: () => void;
}

export function ColumnSheet({mapping, columns, onSelect, onClose}: ColumnSheetProps): ReactElement {
  const choices = [{header: null, sample: ''}, ...columns];
  return (
    <Sheet
      isOpen
      title={`Column for ${FIELD_LABELS[mapping.field]}`}
      layout="fixed"
      onClose={onClose}>
      <List
        data={choices}
        renderItem={({item: {header, sample}, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === choices.length - 1}>
            <RadioRow
              title={header ?? 'Leave out'}
              subtitle={sample || undefined}
              isChecked={header === mapping.header}
              onPress={() => onSelect({...mapping, header})}
            />
          </GroupedRow>
        )}
      />
    </Sheet>
  );
}
