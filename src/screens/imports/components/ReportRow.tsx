import type {ReactElement} from 'react';

import {IconTile, ListRow, Text} from '../../../components';
import {formatNumber} from '../../../formatting';
import type {ImportRow} from '../../../services/generatedApi';
import {OUTCOME_APPEARANCE} from '../../components/importOutcomeAppearance';

export function ReportRow({row}: {row: ImportRow}): ReactElement {
  const {icon, tone} = OUTCOME_APPEARANCE[row.outcome];
  return (
    <ListRow
      accessible
      leading={<IconTile icon={icon} tone={tone} size={32} />}
      title={row.label}
      subtitle={
        <>
          <Text variant="caption" color="muted">
            {row.detail}
          </Text>
          {row.warnings.length > 0 && (
            <Text variant="caption" color="warning">
              {row.warnings.join('\n')}
            </Text>
          )}
        </>
      }
      trailing={
        <Text variant="small" color="muted">
          Row {formatNumber(row.row_number)}
        </Text>
      }
    />
  );
}
