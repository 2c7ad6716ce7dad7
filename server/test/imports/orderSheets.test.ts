import {describe, expect, it} from 'vitest';
import {buildWorkbook, parseOrders} from './parseFixtures.ts';

/** Parses an order of 1 × TEA-1 at 12.00 with the given further columns. */
function parseOrderWithColumns(headers: string, cells: string): ReturnType<typeof parseOrders> {
  return parseOrders(`Order,SKU,Qty,Price,${headers}\n1,TEA-1,1,12,${cells}`);
}

describe("a sheet's order details", () => {
  it.each(['Mon 4 Jan 2027', '4th January 2027', '"Monday, January 4, 2027"'])(
    'reads the date %s',
    async text => {
      const {values} = await parseOrderWithColumns('Date', text);

      expect(values[0]?.content.created_at).toBe('2027-01-04T00:00:00.000Z');
    },
  );

  it('joins a first and a last name', async () => {
    const {values} = await parseOrderWithColumns('First name,Last name', 'Head,Chef');

    expect(values[0]?.content.fields.customer_name).toBe('Head Chef');
  });

  it('keeps the order without a phone number in scientific notation', async () => {
    const {items} = await parseOrderWithColumns('Phone', '4.47701E+11');

    expect(items).toMatchObject([
      {
        value: {content: {fields: {customer_phone: null}}},
        warnings: ['The phone number was shortened by a spreadsheet, so it is left out.'],
      },
    ]);
  });

  it.each([
    ['customers', 'Order,Customer,SKU,Qty\n1,Corner Café,TEA-1,1\n1,Studio Nine,JAM-1,1'],
    ['addresses', 'Customer,Address,SKU,Qty\nDeli,1 Mill Lane,TEA-1,1\nDeli,9 High St,JAM-1,1'],
  ])('does not merge the rows of two %s', async (_title, content) => {
    const {items} = await parseOrders(content);

    expect(items).toMatchObject([{skip_reason: expect.stringContaining('differs from row 2')}]);
  });
});

describe("a sheet's order status", () => {
  it.each([
    ['Sent', 'fulfilled'],
    ['Picked up', 'fulfilled'],
    ['Cancelled by customer', 'cancelled'],
  ])('reads %s as %s', async (text, state) => {
    const {values} = await parseOrderWithColumns('Status', text);

    expect(values).toMatchObject([{state}]);
  });

  it('warns about an unknown status', async () => {
    const {items} = await parseOrderWithColumns('Status', 'With courier');

    expect(items).toMatchObject([
      {warnings: ['Its status was “With courier”. Check that it still needs packing.']},
    ]);
  });

  it.each([
    ['Date paid', '-', 'unpaid'],
    ['Date paid', 'N/A', 'unpaid'],
    ['Date paid', '01/02/2027', 'paid'],
    ['Status', 'Paid', 'paid'],
  ])('reads %s %s as %s', async (header, text, expectedStatus) => {
    const {values} = await parseOrderWithColumns(header, text);

    expect(values[0]?.content.payment_status).toBe(expectedStatus);
  });

  it.each(['Date paid', 'Date shipped'])('reports words under %s', async header => {
    const {items} = await parseOrderWithColumns(header, 'not yet');

    expect(items).toMatchObject([{skip_reason: expect.stringContaining('is not a date')}]);
  });
});

describe("a sheet's order amounts", () => {
  it('does not read percentage columns as amounts', async () => {
    const {values} = await parseOrderWithColumns('Discount (%),VAT (%)', '10,20');

    expect(values[0]?.content.fields).toMatchObject({discount_cents: 0, tax_cents: 0});
  });

  it('keeps an order total that includes the tax', async () => {
    const {values} = await parseOrderWithColumns('VAT,Order total', '2,12');

    expect(values[0]?.content.grand_total_cents).toBe(1200);
  });

  it('warns that a charge in several rows is counted once', async () => {
    const {items} = await parseOrders('Order,SKU,Qty,Price,VAT\n1,TEA-1,1,10,2\n1,JAM-1,1,10,2');

    expect(items).toMatchObject([{warnings: ['VAT “2” in row 3 repeats, and is counted once.']}]);
  });

  it("warns about a workbook's discount that may be a percentage", async () => {
    const {items} = await parseOrders(
      buildWorkbook([
        ['Order', 'SKU', 'Qty', 'Discount'],
        [1, 'TEA-1', 1, 0.1],
      ]),
    );

    expect(items).toMatchObject([
      {warnings: ['Discount “0.1” in row 2 is taken as GBP, not as a percentage.']},
    ]);
  });
});
