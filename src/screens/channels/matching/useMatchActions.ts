import {useToast} from '../../../components';
import {storeOrdersToMatch} from '../../../features/channels/intakeApi';
import {formatCount} from '../../../formatting';
import {
  useCreateUnmatchedProductsMutation,
  useDiscardWaitingOrderMutation,
  useMatchProductMutation,
  type OrdersToMatch,
} from '../../../services/generatedApi';
import {useAppDispatch} from '../../../store';
import {useErrorToast} from '../../../sync/hooks';

/** Each action shows its result or its error, and resolves to whether it succeeded. */
export interface MatchActions {
  matchProduct: (matchKey: string, productId: string) => Promise<boolean>;
  /** Without a key, creates every unknown product. */
  createProducts: (matchKey?: string) => Promise<boolean>;
  discardOrder: (id: string) => Promise<boolean>;
}

export function useMatchActions(waitingCount: number): MatchActions {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const [matchProduct] = useMatchProductMutation();
  const [createProducts] = useCreateUnmatchedProductsMutation();
  const [discardOrder] = useDiscardWaitingOrderMutation();

  async function reportResult(
    request: Promise<OrdersToMatch>,
    describeResult: (list: OrdersToMatch) => string,
  ): Promise<boolean> {
    try {
      const list = await request;
      dispatch(storeOrdersToMatch(list));
      showToast(describeResult(list), {tone: 'success'});
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  function describeMatch({order_count}: OrdersToMatch): string {
    const addedCount = waitingCount - order_count;
    return addedCount > 0 ? `Matched. ${formatCount(addedCount, 'order')} added.` : 'Matched';
  }

  return {
    matchProduct: (match_key, product_id) =>
      reportResult(matchProduct({body: {match_key, product_id}}).unwrap(), describeMatch),
    createProducts: match_key =>
      reportResult(createProducts({body: {match_key}}).unwrap(), describeMatch),
    discardOrder: id => reportResult(discardOrder({id}).unwrap(), () => 'Order discarded'),
  };
}
