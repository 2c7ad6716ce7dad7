import {useState, type ReactNode} from 'react';
import type {Action} from '../../../components';
import {convertToApiError} from '../../../services/apiError';
import {useAppDispatch} from '../../../store';
import {queueChanges, type ChangeInput} from '../../../sync';
import {useErrorToast} from '../../../sync/hooks';
import {StockProblemSheet, type StockProblem} from './StockProblemSheet';

interface Submission {
  payloads: ChangeInput[];
  onQueued: () => void;
  fallbackAction?: Action;
}

interface OrderSubmission {
  submitOrder: (submission: Submission) => Promise<void>;
  stockSheet: ReactNode;
}

function findStockProblem(error: unknown): StockProblem | null {
  const {code, details} = convertToApiError(error);
  const isStockError = code === 'insufficient_stock' || code === 'product_unavailable';
  return isStockError && Array.isArray(details?.products)
    ? {code, products: details.products}
    : null;
}

function allowInsufficientStock(payload: ChangeInput): ChangeInput {
  const takesStock =
    payload.type === 'order.update' ||
    (payload.type === 'order.transition' && payload.to_status === 'confirmed');
  return takesStock ? {...payload, allow_insufficient_stock: true} : payload;
}

/** Queues changes together. A stock refusal opens `stockSheet`, and any other shows a toast. */
export function useOrderSubmission(): OrderSubmission {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [refusal, setRefusal] = useState<(Submission & {problem: StockProblem}) | null>(null);

  const submitOrder = async (submission: Submission) => {
    try {
      await dispatch(queueChanges(submission.payloads));
    } catch (error) {
      const problem = findStockProblem(error);
      setRefusal(problem && {...submission, problem});
      if (!problem) {
        showError(error);
      }
      return;
    }
    setRefusal(null);
    submission.onQueued();
  };

  const stockSheet = refusal && (
    <StockProblemSheet
      problem={refusal.problem}
      fallbackAction={refusal.fallbackAction}
      onOverride={() =>
        submitOrder({...refusal, payloads: refusal.payloads.map(allowInsufficientStock)})
      }
      onClose={() => setRefusal(null)}
    />
  );
  return {submitOrder, stockSheet};
}
