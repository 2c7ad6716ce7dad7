import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {ChipRow, GroupedRow, List, Stack, Text} from '../../../components';
import {formatNumber} from '../../../formatting';
import type {ImportOutcome, ImportReport} from '../../../services/generatedApi';
import {spacing} from '../../../theme';
import {OUTCOME_APPEARANCE} from '../../components/importOutcomeAppearance';
import {ReportRow} from './ReportRow';

type RowFilter = ImportOutcome | 'warnings';

/** Outcomes that require user action are listed first. */
const ROW_FILTERS: RowFilter[] = [
  'skipped',
  'warnings',
  'waiting',
  'created',
  'updated',
  'unchanged',
];

interface ReportListProps {
  report: ImportReport;
  /** Scrolls with the rows, above them. */
  children: ReactNode;
}

export function ReportList({report, children}: ReportListProps): ReactElement {
  const [selectedFilter, setSelectedFilter] = useState<RowFilter>();
  const options = ROW_FILTERS.map(value =>
    value === 'warnings'
      ? {value, label: 'To check', count: report.warning_count}
      : {value, label: OUTCOME_APPEARANCE[value].label, count: report.counts[value]},
  ).filter(({count}) => count > 0);
  const filter = options.find(({value}) => value === selectedFilter) ?? options[0];
  const rows = report.rows.filter(row =>
    filter?.value === 'warnings' ? row.warnings.length > 0 : row.outcome === filter?.value,
  );
  const unlistedCount = (filter?.count ?? 0) - rows.length;

  return (
    <List
      data={rows}
      keyExtractor={row => String(row.row_number)}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {children}
          <ChipRow
            label="Rows to show"
            options={options}
            value={filter?.value}
            onChange={setSelectedFilter}
          />
        </Stack>
      }
      ListFooterComponent={
        unlistedCount > 0 ? (
          <Text variant="caption" color="muted" align="center" style={styles.footer}>
            and {formatNumber(unlistedCount)} more
          </Text>
        ) : null
      }
      renderItem={({item, index}) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <ReportRow row={item} />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
  footer: {paddingTop: spacing.md},
});
