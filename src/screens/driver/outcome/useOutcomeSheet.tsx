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
  const [request, setRequest] = useState<{orderId: string; outcome: Outcome}>();
  const order = useAppSelector(state => selectOrderById(state, request?.orderId));
  // Without this reset, the sheet would reopen if a reassigned order came back to this driver.
  if (request && !order) {
    setRequest(undefined);
  }
  const Sheet = request?.outcome === 'failed' ? FailedSheet : DeliveredSheet;
  return {
    openOutcomeSheet: useCallback(({id}, outcome) => setRequest({orderId: id, outcome}), []),
    outcomeSheet: order && <Sheet order={order} onClose={() => setRequest(undefined)} />,
  };
}
