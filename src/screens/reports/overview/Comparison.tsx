import type {ReactElement} from 'react';
import {Icon, Row, Text} from '../../../components';
import {formatNumber} from '../../../formatting';

interface ComparisonProps {
  current: number | null;
  previous: number;
  formatValue: (value: number) => string;
  isLowerBetter?: boolean;
}

/** The previous period's value, with the change as a percentage where one exists. */
export function Comparison({
  current,
  previous,
  formatValue,
  isLowerBetter = false,
}: ComparisonProps): ReactElement {
  const percentage =
    current !== null && previous > 0 ? Math.round((current / previous - 1) * 100) : 0;
  const direction = percentage > 0 ? 'up' : 'down';
  const tone = direction === (isLowerBetter ? 'down' : 'up') ? 'success' : 'danger';
  const percentageText = `${formatNumber(Math.abs(percentage))}%`;
  return (
    <Row gap="xs" wrap>
      {percentage !== 0 && (
        <Row accessible role="img" aria-label={`${direction} ${percentageText}`} gap="none">
          <Icon name={`arrow-${direction}`} size={14} color={tone} />
          <Text variant="smallStrong" color={tone}>
            {percentageText}
          </Text>
        </Row>
      )}
      <Text variant="small" color="muted">
        was {formatValue(previous)}
      </Text>
    </Row>
  );
}
