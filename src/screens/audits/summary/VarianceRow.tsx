import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider, ListRow, Row, Tag, Text, useIsCompactWidth} from '../../../components';
import type {AuditCount} from '../../../domain';
import {getVariance} from '../../../features/audits/auditGroups';
import {formatDelta, formatNumber, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';
import {spacing, type Tone} from '../../../theme';

const COLUMN_HEADINGS = ['Expected', 'Counted', 'Variance'];

interface VarianceRowProps {
  count: AuditCount;
  onEdit?: (productId: string) => void;
}

function getVarianceTone(count: AuditCount): Tone {
  if (count.needs_recount) {
    return 'neutral';
  }
  if (getVariance(count) === 0) {
    return 'success';
  }
  return getVariance(count) < 0 ? 'danger' : 'info';
}

export function VarianceHeadings(): ReactElement | null {
  if (useIsCompactWidth()) {
    return null;
  }
  return (
    <View aria-hidden>
      <Row gap="xs" style={styles.headings}>
        <Text variant="smallStrong" color="muted" fill>
          Product
        </Text>
        {COLUMN_HEADINGS.map(heading => (
          <Text key={heading} variant="smallStrong" color="muted" style={styles.cell}>
            {heading}
          </Text>
        ))}
      </Row>
      <Divider />
    </View>
  );
}

/** A narrow screen has no room for columns, so it shows the quantities under the name. */
export const VarianceRow = memo(({count, onEdit}: VarianceRowProps) => {
  const isCompact = useIsCompactWidth();
  const name = useAppSelector(
    state => selectProductById(state, count.product_id)?.name ?? 'Unknown product',
  );
  const expected = formatNumber(count.expected);
  const counted = formatNumber(count.counted);
  const variance = formatDelta(getVariance(count));
  const quantities = joinDetails(`Expected ${expected}`, `Counted ${counted}`);

  return (
    <ListRow
      role={onEdit ? 'button' : 'group'}
      accessible
      aria-label={joinDetails(name, quantities, `Variance ${variance}`)}
      title={name}
      subtitle={isCompact && quantities}
      trailing={
        <Row gap="xs">
          {!isCompact && (
            <>
              <Text color="muted" style={styles.cell}>
                {expected}
              </Text>
              <Text variant="bodyStrong" style={styles.cell}>
                {counted}
              </Text>
            </>
          )}
          <Row justify="flex-end" style={!isCompact && styles.tagCell}>
            <Tag label={variance} tone={getVarianceTone(count)} />
          </Row>
        </Row>
      }
      onPress={onEdit && (() => onEdit(count.product_id))}
    />
  );
});

const COLUMN_WIDTH = 54;

const styles = StyleSheet.create({
  headings: {paddingVertical: spacing.md},
  cell: {minWidth: COLUMN_WIDTH, textAlign: 'right'},
  tagCell: {minWidth: COLUMN_WIDTH},
});
