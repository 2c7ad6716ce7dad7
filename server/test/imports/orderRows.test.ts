import {describe, expect, it} from 'vitest';
import {parseOrders} from './parseFixtures.ts';

describe('order rows', () => {
  it("takes a Shopify order's fields from its first row", async () => {
    const {values} =
      await parseOrders(`Name,Financial Status,Total,Lineitem quantity,Lineitem name,Lineitem price,Shipping Name,Shipping Street,Shipping City,Shipping Zip
#1001,paid,10.00,2,Tea,3.00,Corner Café,1 Mill Lane,Leeds,'01001
#1001,,,1,Jam,4.00,,,,`);

    expect(values.map(order => order.content)).toMatchObject([
      {
        external_number: '1001',
        fields: {channel: 'web', customer_name: 'Corner Café', address: '1 Mill Lane, Leeds 01001'},
        lines: [
          {name: 'Tea', qty: 2},
          {name: 'Jam', qty: 1},
        ],
        grand_total_cents: 1000,
        payment_status: 'paid',
      },
    ]);
  });

  it("reads Etsy's dates month first and its shipped orders as fulfilled", async () => {
    const {values} =
      await parseOrders(`Sale Date,Item Name,Quantity,Price,Date Shipped,Ship Name,Order ID
01/02/25,Mug,1,9.00,,Studio Nine,31
01/03/25,Mug,1,9.00,01/04/2025,Corner Café,32`);

    expect(values).toMatchObject([
      {
        state: 'open',
        content: {created_at: '2025-01-02T00:00:00.000Z', fields: {channel: 'marketplace'}},
      },
      {state: 'fulfilled'},
    ]);
  });

  it('refuses an order in another currency', async () => {
    const {items} = await parseOrders('Order,SKU,Quantity,Currency\n1,TEA-1,1,EUR');

    expect(items).toMatchObject([
      {skip_reason: 'Currency “EUR” in row 2 is not your business’s currency, GBP.'},
    ]);
  });

  it('skips the whole order when one of its lines is invalid', async () => {
    const {items} = await parseOrders('Order,SKU,Quantity\n1,TEA-1,1\n1,JAM-1,-2');

    expect(items).toMatchObject([{value: null}]);
  });

  it("does not take a line's total for the order's", async () => {
    const {values} = await parseOrders(
      'Order,SKU,Quantity,Price,Total\n1,TEA-1,2,3,6\n1,JAM-1,1,6,6',
    );

    expect(values[0]?.content.grand_total_cents).toBeNull();
  });

  it('groups rows by customer when there are no order numbers', async () => {
    const {values} = await parseOrders(
      'Customer,Product,Qty\nCorner Café,Tea,1\n,Jam,2\nStudio Nine,Tea,3',
    );

    expect(values.map(order => order.content.lines.length)).toEqual([2, 1]);
  });

  it('keeps a row of totals out of the last order', async () => {
    const {values} = await parseOrders('Order,SKU,Quantity\n1,TEA-1,2\n,,2');

    expect(values[0]?.content.lines).toHaveLength(1);
  });

  it('skips an order with more than 1,000 lines', async () => {
    const {items} = await parseOrders(`Order,SKU,Quantity\n${'1,TEA-1,1\n'.repeat(1001)}`);

    expect(items).toMatchObject([{skip_reason: 'It has 1,001 lines, and the limit is 1,000.'}]);
  });
});
