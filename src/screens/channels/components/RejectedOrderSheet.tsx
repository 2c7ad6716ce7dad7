import type {ReactElement} from 'react';

import {Banner, Text} from '../../../components';
import {useDismissRejectedOrderMutation} from '../../../features/channels/intakeApi';
import type {RejectedOrder} from '../../../services/generatedApi';
import {RequestSheet} from '../../components/forms/RequestSheet';

interface RejectedOrderSheetProps {
  order: RejectedOrder;
  onClose: () => void;
}

export function RejectedOrderSheet({
  order: {id, connection_name, external_number, reason},
  onClose,
}: RejectedOrderSheetProps): ReactElement {
  const [dismissOrder] = useDismissRejectedOrderMutation();
  return (
    <RequestSheet
      title={`Store order ${external_number}`}
      confirmLabel="Mark as handled"
      sendRequest={() => dismissOrder({id}).unwrap()}
      onClose={onClose}>
      <Banner tone="danger" title="Not accepted" message={reason} />
      <Text color="muted">
        Correct it in {connection_name} to send it again, or enter it here by hand.
      </Text>
    </RequestSheet>
  );
}
