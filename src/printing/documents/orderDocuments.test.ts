import {buildOrderLine, buildProduct} from '../../testing/factories';
import {printContentLines} from '../testing/printToParser';
import {buildSampleOrder, SAMPLE_BUSINESS} from '../testing/sampleOrder';
import {createOrderPrintRequest, ORDER_DOCUMENT_TYPES} from './orderDocuments';

const LONG_NAME = 'N'.repeat(200);

describe.each([58, 80] as const)('at %i mm', width => {
  it.each(ORDER_DOCUMENT_TYPES)('wraps text of the maximum length on a %s', type => {
    const product = buildProduct({
      name: 'P'.repeat(200),
      sku: 'S'.repeat(64),
      price_cents: 999_999_999,
    });
    const order = buildSampleOrder({
      customer_name: LONG_NAME,
      address: 'Mill Lane '.repeat(200),
      note: '…'.repeat(2000),
      tracking_number: 'T'.repeat(200),
      lines: [buildOrderLine(product, {qty: 9999})],
    });

    const {documents} = createOrderPrintRequest(type, [order], SAMPLE_BUSINESS);

    expect(documents.flatMap(blocks => printContentLines(blocks, width)).join('')).toContain(
      LONG_NAME,
    );
  });
});
