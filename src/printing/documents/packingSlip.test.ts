import {printContentLines} from '../testing/printToParser';
import {buildSampleOrder, SAMPLE_BUSINESS} from '../testing/sampleOrder';
import {createPackingSlip} from './packingSlip';

it.each([58, 80] as const)('prints a checklist and the note, without prices, at %i mm', width => {
  const order = buildSampleOrder({note: 'Side door', due_date: '2027-01-14'});

  const lines = printContentLines(createPackingSlip(order, SAMPLE_BUSINESS), width);

  expect(lines).toEqual([
    'Harbour Provisions',
    'PACKING SLIP',
    '#1047',
    'Corner Café',
    '14 Mill Lane',
    'Eastgate',
    '555 0117',
    'Ordered 11 Jan 2027 11:30',
    'Due date 14 Jan 2027',
    '[ ] 3 x Wildflower honey',
    'HON-340',
    'Delivery 3 items',
    'Note: Side door',
    'ORD-1047',
  ]);
});
