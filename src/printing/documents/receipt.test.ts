import {getPrintedLines} from '../../../dev/fakes/printer/printoutContent';
import type {Order} from '../../domain';
import {printContentLines, printToParser} from '../testing/printToParser';
import {buildCashPayment, buildSampleOrder, SAMPLE_BUSINESS} from '../testing/sampleOrder';
import {createReceipt} from './receipt';

const ORDER_WITH_CHARGES = buildSampleOrder({
  delivery_fee_cents: 500,
  discount_cents: 300,
  tax_cents: 150,
  payments: [buildCashPayment(2000)],
});

describe.each([
  [58, 32],
  [80, 48],
] as const)('at %i mm', (width, columnCount) => {
  function printReceipt(order: Order, business = SAMPLE_BUSINESS): string[] {
    return printContentLines(createReceipt(order, business), width);
  }

  it('prints the business details, charges, payments and footer', () => {
    expect(printReceipt(ORDER_WITH_CHARGES)).toEqual([
      'Harbour Provisions',
      '1 Quay Street',
      '555 0100',
      'Tax no. IE1234567',
      'RECEIPT #1047',
      '11 Jan 2027 11:30',
      'Corner Café',
      'Wildflower honey',
      '3 x 10.00 30.00',
      'Subtotal 30.00',
      'Delivery 5.00',
      'Discount -3.00',
      'Tax 1.50',
      'TOTAL EUR 33.50',
      'Paid (cash) 20.00',
      'AMOUNT DUE EUR 13.50',
      'ORD-1047',
      'Thank you',
    ]);
  });

  it('aligns every amount with the right edge', () => {
    const printout = printToParser(createReceipt(ORDER_WITH_CHARGES, SAMPLE_BUSINESS), {
      width_mm: width,
    });

    const amountLines = getPrintedLines(printout).filter(line => /\.\d\d$/.test(line));
    expect(amountLines.map(line => line.length)).toEqual(new Array(8).fill(columnCount));
  });

  it('subtracts a returned unit and shows the refund that is due', () => {
    const order = buildSampleOrder({status: 'delivered', payments: [buildCashPayment(3000)]}, 1);

    expect(printReceipt(order)).toEqual(
      expect.arrayContaining(['1 returned', 'Returned -10.00', 'REFUND DUE EUR 10.00']),
    );
  });

  it('does not print PAID for a cancelled and refunded order', () => {
    const order = buildSampleOrder({
      status: 'cancelled',
      payments: [buildCashPayment(3000), buildCashPayment(-3000)],
    });

    expect(printReceipt(order)).toEqual(
      expect.arrayContaining(['Cancelled -30.00', 'Refunded (cash) -30.00', 'NOTHING DUE']),
    );
  });

  it('dates the order in the business time zone', () => {
    const utc_offsets = [{starts_at: '1970-01-01T00:00:00.000Z', offset_minutes: 780}];

    expect(printReceipt(buildSampleOrder(), {...SAMPLE_BUSINESS, utc_offsets})).toContain(
      '12 Jan 2027 0:30',
    );
  });

  it.each([
    ['JPY', 'TOTAL JPY 3,000'],
    ['BHD', 'TOTAL BHD 3.000'],
  ])('uses the minor unit of %s', (currency, expectedLine) => {
    expect(printReceipt(buildSampleOrder(), {...SAMPLE_BUSINESS, currency})).toContain(
      expectedLine,
    );
  });
});
