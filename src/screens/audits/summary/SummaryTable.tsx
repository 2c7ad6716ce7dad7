import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card, ChipRow, GroupedRow, Icon, List, Row, Stack, Text} from '../../../components';
import type {AuditCount} from '../../../domain';
import {indexCountsByProduct} from '../../../features/audits/auditSelectors';
import {useRefresh} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import {ShelfRow} from '../../components/products/ShelfRow';
import {SummaryFigures} from './SummaryFigures';
import type {SummaryFilter} from './summaryFilters';
import {VarianceHeadings, VarianceRow} from './VarianceRow';

interface SummaryTableProps {
  counts: AuditCount[];
  /** The first that has rows is selected until the user chooses one. */
  filters: SummaryFilter[];
  notice: ReactNode;
  footnote: string;
  onEdit?: (productId: string) => void;
}

export function SummaryTable({
  counts,
  filters,
  notice,
  footnote,
  onEdit,
}: SummaryTableProps): ReactElement {
  const refresh = useRefresh();
  const [chosenLabel, setChosenLabel] = useState<string>();
  const filter =
    filters.find(({label}) => label === chosenLabel) ??
    filters.find(item => item.productIds.length > 0) ??
    filters[0];
  const productIds = filter?.productIds ?? [];

  const renderRow = ({item: productId, index}: {item: string; index: number}) => {
    const count = indexCountsByProduct(counts).get(productId);
    return (
      <GroupedRow isFirst={index === 0} isLast={index === productIds.length - 1}>
        {count && index === 0 && <VarianceHeadings />}
        {count ? (
          <VarianceRow count={count} onEdit={onEdit} />
        ) : (
          <ShelfRow productId={productId} hasChevron onPress={() => onEdit?.(productId)} />
        )}
      </GroupedRow>
    );
  };

  return (
    <List
      data={productIds}
      keyExtractor={productId => productId}
      renderItem={renderRow}
      onRefresh={refresh}
      ListHeaderComponent={
        <Stack gap="sm" style={styles.header}>
          <Stack>
            {notice}
            <SummaryFigures counts={counts} />
          </Stack>
          <ChipRow
            label="Show"
            options={filters.map(({label, productIds: ids}) => ({
              value: label,
              label,
              count: ids.length,
            }))}
            value={filter?.label}
            onChange={setChosenLabel}
          />
          {productIds.length > 0 && filter?.action}
        </Stack>
      }
      ListEmptyComponent={
        <Card>
          <Text color="muted" align="center">
            {filter?.emptyText}
          </Text>
        </Card>
      }
      ListFooterComponent={
        <Row gap="md" align="flex-start" style={styles.footnote}>
          <Icon name="information-outline" color="muted" />
          <Text variant="caption" color="muted" fill>
            {footnote}
          </Text>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.sm},
  footnote: {paddingTop: spacing.md, paddingHorizontal: spacing.xs},
});
