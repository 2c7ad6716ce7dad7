import type {ReactElement} from 'react';
import {Text} from '../../../components';
import type {StockWarning} from '../../../features/orders/stockWarning';

interface LineDetailsProps {
  text: string;
  warning: StockWarning | null;
}

export function LineDetails({text, warning}: LineDetailsProps): ReactElement {
  return (
    <Text variant="caption" color="muted">
      {text}
      {warning && ' · '}
      {warning && (
        <Text variant="captionStrong" color={warning.tone}>
          {warning.text}
        </Text>
      )}
    </Text>
  );
}
