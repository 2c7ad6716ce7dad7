import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button, ListRow, Row, RowGroup, Tag} from '../../../components';
import {assignColumn, type FieldMapping} from '../../../features/imports/columnMapping';
import {formatCount} from '../../../formatting';
import type {ImportPreview} from '../../../services/generatedApi';
import {FIELD_LABELS} from '../labels';
import {ColumnSheet} from './ColumnSheet';

/** Shown even when the file has no column for them. */
const MAIN_FIELDS: FieldMapping['field'][] = [
  'name',
  'sku',
  'price',
  'stock',
  'barcode',
  'order_number',
  'product_name',
  'qty',
  'unit_price',
  'created_at',
  'customer_name',
];

interface FieldListProps {
  fields: FieldMapping[];
  columns: ImportPreview['columns'];
  onChange: (fields: FieldMapping[]) => void;
}

export function FieldList({fields, columns, onChange}: FieldListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedMapping, setEditedMapping] = useState<FieldMapping>();
  const visibleFields = fields.filter(
    ({field, header}) => isExpanded || header || MAIN_FIELDS.includes(field),
  );
  const hiddenCount = fields.length - visibleFields.length;

  function selectColumn(mapping: FieldMapping): void {
    setEditedMapping(undefined);
    onChange(assignColumn(fields, mapping));
  }

  return (
    <>
      <RowGroup>
        {visibleFields.map(({field, header}) => (
          <ListRow
            key={field}
            title={FIELD_LABELS[field]}
            subtitle={columns.find(column => column.header === header)?.sample || undefined}
            aria-label={`${FIELD_LABELS[field]}: ${header ?? 'no column'}`}
            trailing={
              <Row style={styles.column}>
                <Tag label={header ?? 'No column'} tone={header ? 'primary' : 'neutral'} />
              </Row>
            }
            hasChevron
            onPress={() => setEditedMapping({field, header})}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more field')}`}
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {editedMapping && (
        <ColumnSheet
          mapping={editedMapping}
          columns={columns}
          onSelect={selectColumn}
          onClose={() => setEditedMapping(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({column: {maxWidth: '45%'}});
