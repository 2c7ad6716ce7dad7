import {recordPayment} from '../paymentSteps';
import {getDaysAgo} from '../support';
import type {TestBusiness} from '../support/testBusiness';

const LONG_CUSTOMER_NAME = 'The Old Lighthouse Keepers’ Cottage Tea Rooms and Delicatessen';

/** Creates long names and seven-digit amounts in two periods, with a refund and a debt. */
export async function createLargeSales(business: TestBusiness): Promise<void> {
  const product = await business.createProduct({
    name: 'Commercial three-group espresso machine with built-in grinder',
    price_cents: 1_234_567,
    stock: 700,
  });
  const driver = await business.addMember('driver', 'Weekend relief driver for the north coast');
  const createSale = (qty: number, at?: Date) =>
    business.createOrder({
      status: 'delivered',
      customer_name: LONG_CUSTOMER_NAME,
      customer_phone: '01632 960001',
      lines: [{product, qty}],
      driver,
      at,
    });
  await createSale(310, getDaysAgo(9));
  await createSale(90, getDaysAgo(3));
  const order = await createSale(200);
  await recordPayment(business, order, {cents: 150_000_000, member: driver});
  await recordPayment(business, order, {cents: -1_234_567, method: 'transfer'});
}
