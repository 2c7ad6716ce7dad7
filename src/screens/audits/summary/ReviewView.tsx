import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Banner, Button, Row, Screen, useBackHandler, useIsCompactWidth} from '../../../components';
import {selectAuditCounts, selectHasFailedCount} from '../../../features/audits/auditSelectors';
import {useAppSelector} from '../../../store';
import {CountSheet} from '../count/CountSheet';
import {ApplyButton} from './ApplyButton';
import {DiscardButton} from './DiscardButton';
import {ReviewTable} from './ReviewTable';

interface ReviewViewProps {
  auditId: string;
  onCountMore: () => void;
  onCountCleared: (productId: string) => void;
}

export function ReviewView({auditId, onCountMore, onCountCleared}: ReviewViewProps): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompactWidth();
  const counts = useAppSelector(state => selectAuditCounts(state, auditId));
  const hasFailedCount = useAppSelector(state => selectHasFailedCount(state, auditId));
  const [editedProductId, setEditedProductId] = useState<string | null>(null);
  useBackHandler(useIsFocused(), onCountMore);

  return (
    <Screen
      title="Summary"
      layout="fixed"
      onLeadingPress={onCountMore}
      headerActions={<DiscardButton auditId={auditId} />}
      footer={
        <Row align="stretch">
          <Button
            label="Count more"
            icon={isCompact ? undefined : 'barcode-scan'}
            variant="secondary"
            onPress={onCountMore}
          />
          <ApplyButton auditId={auditId} counts={counts} hasFailedCount={hasFailedCount} />
        </Row>
      }>
      <ReviewTable
        auditId={auditId}
        counts={counts}
        notice={
          hasFailedCount && (
            <Banner
              tone="danger"
              title="A count wasn't saved"
              message="Retry or discard it before you apply."
              action={{label: 'Open Sync', onPress: () => navigation.navigate('Sync')}}
            />
          )
        }
        onEdit={setEditedProductId}
      />
      {editedProductId !== null && (
        <CountSheet
          auditId={auditId}
          productId={editedProductId}
          onCleared={onCountCleared}
          onClose={() => setEditedProductId(null)}
        />
      )}
    </Screen>
  );
}
