import {useState, type ReactElement} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../store';
import {selectAuditById} from '../../sync';
import {CountView} from './count/CountView';
import {ResultView} from './summary/ResultView';
import {ReviewView} from './summary/ReviewView';

type AuditParams = ScreenProps<'Audit'>['route']['params'];

export function AuditScreen({route: {params}}: ScreenProps<'Audit'>): ReactElement {
  const {auditId} = params;
  const isOpen = useAppSelector(state => selectAuditById(state, auditId)?.status === 'open');
  return isOpen ? <OpenAudit key={auditId} {...params} /> : <ResultView auditId={auditId} />;
}

function OpenAudit({auditId, productIdsToCount = []}: AuditParams): ReactElement {
  const [isReviewing, setIsReviewing] = useState(false);
  const [requestedIds, setRequestedIds] = useState(productIdsToCount);

  const requestCount = (productId: string) => {
    setRequestedIds(ids => [productId, ...ids]);
    setIsReviewing(false);
  };

  return isReviewing ? (
    <ReviewView
      auditId={auditId}
      onCountMore={() => setIsReviewing(false)}
      onCountCleared={requestCount}
    />
  ) : (
    <CountView
      auditId={auditId}
      requestedIds={requestedIds}
      onReview={() => setIsReviewing(true)}
      onCountCleared={requestCount}
    />
  );
}
