import {useCallback, useState, type ReactNode} from 'react';
import type {Order} from '../../../domain';
import {useAppSelector} from '../../../store';
import {selectOrderById} from '../../../sync';
import {DeliveredSheet} from './DeliveredSheet';
import {FailedSheet} from './FailedSheet';

type Outcome = 'delivered' | 'failed';

export type OpenOutcomeSheet = (order: Order, outcome: Outcome) => void;

interface OutcomeSheet {
  openOutcomeSheet: OpenOutcomeSheet;
  /** Render it outside the list, so that it stays open when the order's row moves or leaves. */
  outcomeSheet: ReactNode;
}

export function useOutcomeSheet(): OutcomeSheet {
  const [request, setRequest] = useState<{order: Order; outcome: Outcome}>();
  // A reassigned order leaves a driver's cache. The sheet stays open, so that nothing entered is lost.
  const order =
    useAppSelector(state => selectOrderById(state, request?.order.id)) ?? request?.order;
  const Sheet = request?.outcome === 'failed' ? FailedSheet : DeliveredSheet;
  return {
    openOutcomeSheet: useCallback(
      (openedOrder, outcome) => setRequest({order: openedOrder, outcome}),
      [],
    ),
    outcomeSheet: order && <Sheet order={order} onClose={() => setRequest(undefined)} />,
  };
}
