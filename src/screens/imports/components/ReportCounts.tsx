import type {ReactElement} from 'react';

import {Card, Row, Stack, Text} from '../../../components';
import type {ImportKind} from '../../../features/imports/importRequests';
import {formatNumber} from '../../../formatting';
import type {ImportOutcome, ImportReport} from '../../../services/generatedApi';
import {OUTCOME_APPEARANCE} from '../../components/importOutcomeAppearance';

const OUTCOMES_BY_KIND: Record<ImportKind, ImportOutcome[]> = {
  products: ['created', 'updated', 'unchanged', 'skipped'],
  orders: ['created', 'waiting', 'updated', 'skipped'],
};

export function ReportCounts({
  kind,
  counts,
}: {
  kind: ImportKind;
  counts: ImportReport['counts'];
}): ReactElement {
  const hasLongCount = Object.values(counts).some(count => count >= 1000);
  return (
    <Card>
      <Row gap="xs" align="flex-start">
        {OUTCOMES_BY_KIND[kind].map(outcome => {
          const {label, tone} = OUTCOME_APPEARANCE[outcome];
          return (
            <Stack key={outcome} accessible gap="xxs" align="center" fill>
              <Text
                variant={hasLongCount ? 'subheading' : 'title'}
                color={counts[outcome] > 0 ? tone : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {formatNumber(counts[outcome])}
              </Text>
              <Text variant="caption" color="muted" align="center">
                {label}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}
