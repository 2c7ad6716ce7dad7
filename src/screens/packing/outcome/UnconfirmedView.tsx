import type {ReactElement} from 'react';
import {Screen} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {NextOrderButton} from './NextOrderButton';
import {NextOrderPreview} from './NextOrderPreview';
import {OutcomeHeading} from './OutcomeHeading';

/** Shown when the server rejects a confirmation that this phone made offline. */
export function UnconfirmedView({order}: {order: Order}): ReactElement {
  return (
    <Screen title={`Pack ${formatOrderNumber(order)}`} footer={<NextOrderButton />}>
      <OutcomeHeading
        icon="timer-sand"
        tone="warning"
        title="Not confirmed yet"
        message="This order can be packed once it has been confirmed."
      />
      <NextOrderPreview />
    </Screen>
  );
}
