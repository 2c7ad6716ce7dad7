import {getPrintedBarcodes} from '../../../dev/fakes/printer/printoutContent';
import {parseOrderLabelCode, type Order} from '../../domain';
import {encodeDocument, printContentLines, printToParser} from '../testing/printToParser';
import {buildCashPayment, buildSampleOrder, SAMPLE_BUSINESS} from '../testing/sampleOrder';
import {createShippingLabel} from './shippingLabel';

function createLabel(overrides: Partial<Order> = {}) {
  return createShippingLabel(buildSampleOrder(overrides), SAMPLE_BUSINESS);
}

describe.each([58, 80] as const)('at %i mm', width => {
  it('prints the order number, customer, address, phone and amount due', () => {
    expect(printContentLines(createLabel(), width)).toEqual([
      'Harbour Provisions',
      '#1047',
      'DELIVER TO',
      'Corner Café',
      '14 Mill Lane',
      'Eastgate',
      '555 0117',
      'AMOUNT DUE EUR 30.00',
      'ORD-1047',
    ]);
  });

  it('prints PAID when nothing is due', () => {
    expect(printContentLines(createLabel({payments: [buildCashPayment(3000)]}), width)).toContain(
      'PAID',
    );
  });

  it('prints the sender address and tracking number for a carrier', () => {
    const label = createLabel({fulfilment_method: 'carrier', tracking_number: 'TR123'});

    expect(printContentLines(label, width)).toEqual(
      expect.arrayContaining(['1 Quay Street', 'SHIP TO', 'Tracking TR123']),
    );
  });

  it.each([
    [1047, {number: 1047}],
    [99_999_999, {number: 99_999_999}],
    [null, {reference: '3F9A2C1B'}],
  ])('prints a barcode that identifies the order when number is %s', (number, expected) => {
    const label = createLabel({id: '3f9a2c1b-0000-4000-8000-000000000000', number});

    const barcodes = getPrintedBarcodes(printToParser(label, {width_mm: width}));

    expect(barcodes.map(parseOrderLabelCode)).toEqual([expected]);
  });

  it('sends no control byte from a customer name that contains "←@" and ESC', () => {
    const bytes = encodeDocument(createLabel({customer_name: 'A←@B\u001b@C'}), {width_mm: width});

    expect(bytes).toEqual(
      encodeDocument(createLabel({customer_name: 'A?@B@C'}), {width_mm: width}),
    );
  });
});
