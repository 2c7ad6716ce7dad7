import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, Row} from '../../../components';
import {COUNTER_SALE_PREFILL} from '../../../features/orders/form/orderPrefill';

export function NewOrderButtons(): ReactElement {
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        label="Counter sale"
        icon="cash-register"
        variant="secondary"
        size="small"
        fill
        onPress={() => navigation.navigate('OrderForm', {prefill: COUNTER_SALE_PREFILL})}
      />
      <Button
        label="New order"
        icon="plus"
        size="small"
        fill
        onPress={() => navigation.navigate('OrderForm')}
      />
    </Row>
  );
}
