import type {ReactElement} from 'react';
import {Banner, Row, Screen, useAnnouncement} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatUnitCount} from '../../../features/orders/unitCount';
import {selectOtherPacker} from '../../../features/packing/packingSelectors';
import {FULFILMENT_LABELS, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {PrintButton} from '../../components/orders/PrintButton';
import {MissingProductsCard} from './MissingProductsCard';
import {NextOrderButton} from './NextOrderButton';
import {NextOrderPreview} from './NextOrderPreview';
import {OutcomeHeading} from './OutcomeHeading';

interface PackedViewProps {
  order: Order;
  missingProductIds: string[];
  onCountStarted: () => void;
}

export function PackedView({
  order,
  missingProductIds,
  onCountStarted,
}: PackedViewProps): ReactElement {
  const {formatMoney} = useFormatter();
  const packer = useAppSelector(state => selectOtherPacker(state, order.id, 'packed'));
  const title = packer ? `Packed by ${packer.name}` : 'Order packed';
  useAnnouncement(title);

  return (
    <Screen
      title={`Pack ${formatOrderNumber(order)}`}
      footer={
        // Print is where "Mark packed" was, so that a double tap cannot start the next order.
        <>
          <NextOrderButton />
          <Row>
            <PrintButton label="Print label" orders={[order]} initialType="label" />
          </Row>
        </>
      }>
      <OutcomeHeading
        icon="package-variant-closed-check"
        tone="success"
        title={title}
        message={joinDetails(
          order.customer_name,
          formatUnitCount(order.lines),
          FULFILMENT_LABELS[order.fulfilment_method],
        )}
      />
      {missingProductIds.length > 0 && (
        <MissingProductsCard productIds={missingProductIds} onCountStarted={onCountStarted} />
      )}
      {order.amount_due_cents < 0 && (
        <Banner
          tone="warning"
          icon="cash-refund"
          message={`A refund of ${formatMoney(-order.amount_due_cents)} is due to the customer.`}
        />
      )}
      <NextOrderPreview />
    </Screen>
  );
}
