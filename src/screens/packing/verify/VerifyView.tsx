import {memo} from 'react';
import {Screen} from '../../../components';
import {PackingFooter} from './PackingFooter';
import {PackingScanner} from './PackingScanner';

interface VerifyViewProps {
  orderId: string;
  orderNumber: string;
  onProductsMissing: (productIds: string[]) => void;
}

/** Takes no order record, so that a scan re-renders only the parts that select what it changed. */
export const VerifyView = memo(({orderId, orderNumber, onProductsMissing}: VerifyViewProps) => (
  <Screen
    title={`Pack ${orderNumber}`}
    layout="fixed"
    footer={<PackingFooter orderId={orderId} onProductsMissing={onProductsMissing} />}>
    <PackingScanner orderId={orderId} />
  </Screen>
));
