import {WALK_IN_CUSTOMER_NAME} from '../../domain';
import {buildOrder} from '../../testing';
import {searchCachedCustomers} from './cachedCustomers';

const DELI = {customer_name: 'Quay Deli', customer_phone: '01632 960001', address: '3 Quay Street'};

test('takes the address from an earlier order when more customers match than maxCount', () => {
  const orders = [{...DELI, address: null}, {customer_name: 'Quay Gym'}, DELI].map(buildOrder);

  expect(searchCachedCustomers(orders, 'quay', 1)).toMatchObject([{address: DELI.address}]);
});

test('keeps the name of a customer whose latest order is a walk-in sale', () => {
  const orders = [{...DELI, customer_name: WALK_IN_CUSTOMER_NAME}, DELI].map(buildOrder);

  expect(searchCachedCustomers(orders, '01632', 1)).toMatchObject([{name: 'Quay Deli'}]);
});
