import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FloatingButton, Row, useIsCompactWidth} from '../../../components';
import {COUNTER_SALE_PREFILL} from '../../../features/orders/form/orderPrefill';

export function NewOrderButtons(): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompactWidth();
  return (
    <Row>
      <FloatingButton
        label={isCompact ? 'Sale' : 'Counter sale'}
        accessibilityLabel="Counter sale"
        icon="cash-register"
        variant="secondary"
        onPress={() => navigation.navigate('OrderForm', {prefill: COUNTER_SALE_PREFILL})}
      />
      <FloatingButton label="New order" onPress={() => navigation.navigate('OrderForm')} />
    </Row>
  );
}
