import type {FlashListRef} from '@shopify/flash-list';
import {setNestedObjectValues, useFormik, type FormikProps} from 'formik';
import {useMemo, useRef, useState, type Dispatch, type RefObject, type SetStateAction} from 'react';
import {computeLinesTotal} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import type {DraftLine} from '../../../features/orders/form/draftLines';
import type {OrderDraft} from '../../../features/orders/form/orderDraftsSlice';
import {
  convertToOrderFields,
  type OrderFormValues,
} from '../../../features/orders/form/orderFormValues';
import {createOrderFormValidator} from '../../../features/orders/form/validateOrderForm';
import type {OrderInput} from '../../../features/orders/orderPayloads';

type EditorContent = Pick<OrderDraft, 'values' | 'lines'>;

export interface OrderEditorState {
  form: FormikProps<OrderFormValues>;
  lines: DraftLine[];
  setLines: Dispatch<SetStateAction<DraftLine[]>>;
  input: OrderInput;
  listRef: RefObject<FlashListRef<DraftLine> | null>;
  /** Shows any errors and scrolls to them. Resolves to true when there are none. */
  validateOrder: () => Promise<boolean>;
  replaceContent: (content: EditorContent) => void;
}

export function useOrderEditor(orderId: string, initialContent: EditorContent): OrderEditorState {
  const {currency} = useFormatter();
  const listRef = useRef<FlashListRef<DraftLine>>(null);
  // Formik deep-copies its initial values on every render, so up to 1,000 lines stay outside it.
  const [lines, setLines] = useState(initialContent.lines);
  const validateValues = useMemo(() => createOrderFormValidator(currency), [currency]);
  const form = useFormik({
    initialValues: initialContent.values,
    validate: values => validateValues(values, computeLinesTotal(lines)),
    // The form has several ways to save, and each calls validateOrder instead of submitting.
    onSubmit: () => undefined,
  });

  const validateOrder = async () => {
    const errors = await form.validateForm();
    if (Object.keys(errors).length === 0) {
      return true;
    }
    await form.setTouched(setNestedObjectValues(errors, true), false);
    if (errors.customer_name || errors.customer_phone || errors.address) {
      listRef.current?.scrollToOffset({offset: 0, animated: true});
    } else {
      listRef.current?.scrollToEnd({animated: true});
    }
    return false;
  };

  const replaceContent = (content: EditorContent) => {
    form.resetForm({values: content.values});
    setLines(content.lines);
  };

  const input = {orderId, fields: convertToOrderFields(form.values, currency), lines};
  return {form, lines, setLines, input, listRef, validateOrder, replaceContent};
}
