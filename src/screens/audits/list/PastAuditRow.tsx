import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconTile, ListRow} from '../../../components';
import {formatCount, joinDetails} from '../../../formatting';
import type {AuditSummary} from '../../../services/generatedApi';
import {useAuditDate} from '../useAuditDate';

export function PastAuditRow({audit}: {audit: AuditSummary}): ReactElement {
  const navigation = useNavigation();
  const closedDate = useAuditDate(audit);
  const isApplied = audit.status === 'applied';
  return (
    <ListRow
      title={closedDate}
      subtitle={joinDetails(
        formatCount(audit.product_count, 'product'),
        isApplied ? formatCount(audit.difference_count, 'difference') : 'Discarded',
      )}
      leading={
        isApplied ? (
          <IconTile icon="clipboard-check-outline" tone="success" />
        ) : (
          <IconTile icon="trash-can-outline" tone="neutral" />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('Audit', {auditId: audit.id})}
    />
  );
}
