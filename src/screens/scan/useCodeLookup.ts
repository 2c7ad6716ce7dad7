import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {extractProductBarcode, parseOrderLabelCode, type OrderLabel} from '../../domain';
import {findOrderByLabel} from '../../features/orders/orderLabels';
import {useFeedback, type Scan} from '../../scanning';
import {useAppDispatch, useAppStore} from '../../store';
import {selectProductByCode} from '../../sync';

export type Lookup =
  | {kind: 'product'; productId: string}
  | {kind: 'unknown_code'; barcode: string}
  | {kind: 'order_loading' | 'order_not_found'; orderNumber: string}
  | {kind: 'order_failed'; orderNumber: string; labelCode: string; error: unknown};

interface CodeLookup {
  lookup: Lookup | null;
  lookUpCode: (read: Pick<Scan, 'value' | 'format'>) => void;
  clearLookup: () => void;
}

/** Identifies any scanned code. An order label opens its order instead of setting `lookup`. */
export function useCodeLookup(): CodeLookup {
  const navigation = useNavigation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const playFeedback = useFeedback();
  const [lookup, setLookup] = useState<Lookup | null>(null);
  const latestLookup = useRef(lookup);

  const showLookup = (nextLookup: Lookup | null, feedback?: 'success' | 'error') => {
    latestLookup.current = nextLookup;
    setLookup(nextLookup);
    if (feedback) {
      playFeedback(feedback);
    }
  };

  const openOrder = async (label: OrderLabel, labelCode: string) => {
    const orderNumber = `#${'number' in label ? label.number : label.reference}`;
    const loading: Lookup = {kind: 'order_loading', orderNumber};
    showLookup(loading);
    const {order, error} = await dispatch(findOrderByLabel(label, labelCode));
    // A late response must not replace a later scan, or open an order over another screen.
    if (latestLookup.current !== loading) {
      return;
    }
    if (!navigation.isFocused()) {
      showLookup(null);
    } else if (order) {
      showLookup(null, 'success');
      navigation.navigate('OrderDetail', {orderId: order.id});
    } else if (error) {
      showLookup({kind: 'order_failed', orderNumber, labelCode, error}, 'error');
    } else {
      showLookup({kind: 'order_not_found', orderNumber}, 'error');
    }
  };

  const lookUpCode: CodeLookup['lookUpCode'] = ({value, format}) => {
    const product = selectProductByCode(store.getState(), value, format);
    // A label shows its number as "#1047", which is what a user types when it does not scan.
    const labelCode = value.replace(/^#/, 'ORD-');
    const label = parseOrderLabelCode(labelCode);
    if (product) {
      showLookup({kind: 'product', productId: product.id}, 'success');
    } else if (label) {
      void openOrder(label, labelCode);
    } else {
      showLookup({kind: 'unknown_code', barcode: extractProductBarcode(value)}, 'error');
    }
  };

  return {lookup, lookUpCode, clearLookup: () => showLookup(null)};
}
