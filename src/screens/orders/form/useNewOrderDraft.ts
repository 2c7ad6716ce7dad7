import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useFormatter} from '../../../features/business/useFormatter';
import {loadOrderDrafts} from '../../../features/orders/form/loadOrderDrafts';
import {removeOrderDraft, saveOrderDraft} from '../../../features/orders/form/orderDraftsSlice';
import type {OrderPrefill} from '../../../features/orders/form/orderPrefill';
import {useAppStore} from '../../../store';
import {useOrderEditor, type OrderEditorState} from './useOrderEditor';

interface NewOrderDraft {
  editor: OrderEditorState;
  isRestored: boolean;
  /** Empties the form. */
  resetDraft: () => void;
  /** Deletes the stored draft once it has become an order. */
  removeDraft: () => void;
}

/** An order editor that stores every edit, and continues from the edits of an earlier visit. */
export function useNewOrderDraft(prefill: OrderPrefill): NewOrderDraft {
  const {dispatch, getState} = useAppStore();
  const {currency} = useFormatter();
  const [{initialDraft, storedDraft}] = useState(() =>
    loadOrderDrafts(getState(), prefill, currency),
  );
  const [isRestored, setIsRestored] = useState(storedDraft !== undefined);
  const {key, orderId, ...content} = storedDraft ?? initialDraft;
  const editor = useOrderEditor(orderId, content);
  const {
    form: {values},
    lines,
  } = editor;
  const isEdited =
    !shallowEqual(values, initialDraft.values) || !shallowEqual(lines, initialDraft.lines);

  useEffect(() => {
    dispatch(isEdited ? saveOrderDraft({key, orderId, values, lines}) : removeOrderDraft(key));
  }, [dispatch, isEdited, key, orderId, values, lines]);

  return {
    editor,
    isRestored,
    resetDraft: () => {
      setIsRestored(false);
      editor.replaceContent(initialDraft);
    },
    removeDraft: () => dispatch(removeOrderDraft(key)),
  };
}
