import type {ReactElement} from 'react';
import {Screen} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {countPackedUnits} from '../../../features/packing/packingProgress';
import {NextOrderButton} from './NextOrderButton';
import {NextOrderPreview} from './NextOrderPreview';
import {OutcomeHeading} from './OutcomeHeading';
import {UnpackView} from './UnpackView';

export function CancelledView({order}: {order: Order}): ReactElement {
  if (order.needs_unpacking) {
    return <UnpackView order={order} />;
  }
  return (
    <Screen title={`Pack ${formatOrderNumber(order)}`} footer={<NextOrderButton />}>
      <OutcomeHeading
        icon="package-variant-remove"
        tone="neutral"
        title="Order cancelled"
        message={
          countPackedUnits(order.lines) > 0
            ? 'Its items are back on the shelf.'
            : "Nothing was scanned, so there's nothing to unpack."
        }
      />
      <NextOrderPreview />
    </Screen>
  );
}
