import type {ReactElement} from 'react';
import {Tag} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';

/** `cents` is the cash received minus the cash expected. */
export function DifferenceTag({cents}: {cents: number}): ReactElement {
  const {formatMoney} = useFormatter();
  if (cents === 0) {
    return <Tag label="Exact" tone="success" icon="check" />;
  }
  return cents < 0 ? (
    <Tag label={`${formatMoney(-cents)} short`} tone="danger" />
  ) : (
    <Tag label={`${formatMoney(cents)} over`} tone="warning" />
  );
}
