import type {ReactElement} from 'react';
import {Card} from '../../../components';
import type {AuditCount} from '../../../domain';
import {getVariance, groupCounts} from '../../../features/audits/auditGroups';
import {formatNumber} from '../../../formatting';
import type {ForegroundColor} from '../../../theme';
import {FigureRow, type Figure} from '../../components/FigureRow';

function buildFigure(label: string, value: number, color: ForegroundColor): Figure {
  return {label, value: formatNumber(value), color: value > 0 ? color : 'muted'};
}

export function SummaryFigures({counts}: {counts: AuditCount[]}): ReactElement {
  const {differences, matches} = groupCounts(counts);
  const shortCount = differences.filter(count => getVariance(count) < 0).length;
  return (
    <Card>
      <FigureRow
        variant="title"
        figures={[
          buildFigure('Counted', counts.length, 'text'),
          buildFigure('Match', matches.length, 'success'),
          buildFigure('Short', shortCount, 'danger'),
          buildFigure('Over', differences.length - shortCount, 'info'),
        ]}
      />
    </Card>
  );
}
