import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {Button, Row, Screen, SectionHeader} from '../../../components';
import {selectOrdersByCustomerKey} from '../../../features/customers/cachedCustomers';
import {useCustomerLinks} from '../../../features/customers/useCustomerLinks';
import {useOrderAgain} from '../../../features/customers/useOrderAgain';
import {useOrderQuery} from '../../../features/orders/useOrderQuery';
import {useRefetchOnReturn} from '../../../features/requests/useRefetchOnReturn';
import {formatCount} from '../../../formatting';
import type {ScreenProps} from '../../../navigation/routes';
import {useGetCustomerQuery} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store';
import {OrderResultList} from '../../components/orders/OrderResultList';
import {ContactCard} from './ContactCard';
import {CustomerTotals} from './CustomerTotals';

export function CustomerScreen({route}: ScreenProps<'Customer'>): ReactElement {
  const customerKey = route.params.contact.customer_key;
  const {callCustomer} = useCustomerLinks();
  const orderAgain = useOrderAgain();
  const cachedOrders = useAppSelector(
    state => selectOrdersByCustomerKey(state, customerKey),
    shallowEqual,
  );
  const results = useOrderQuery({customerKey}, cachedOrders);
  const query = useGetCustomerQuery({customerKey});
  useRefetchOnReturn(query.refetch);

  const customer = query.isError ? undefined : query.currentData;
  const contact = customer ?? route.params.contact;
  const {phone} = contact;
  const latestOrder =
    results.orders.find(order => order.status !== 'cancelled') ?? results.orders[0];

  const footer = (phone || latestOrder) && (
    <Row gap="md">
      {phone ? (
        <Button
          label="Call"
          icon="phone-outline"
          variant="secondary"
          fill={!latestOrder}
          onPress={() => callCustomer(phone)}
        />
      ) : null}
      {latestOrder && (
        <Button label="Order again" icon="repeat" fill onPress={() => orderAgain(latestOrder)} />
      )}
    </Row>
  );

  return (
    <Screen title="Customer" layout="fixed" footer={footer}>
      <OrderResultList
        results={results}
        emptyMessage="No order has this name or phone number any more."
        onRefresh={() => Promise.all([query.refetch(), results.refetch()])}
        header={
          <>
            <ContactCard contact={contact} />
            <CustomerTotals query={query} />
            <SectionHeader
              title={customer ? formatCount(customer.order_count, 'order') : 'Orders'}
            />
          </>
        }
      />
    </Screen>
  );
}
