import type {OrderFields, PaymentMethod} from '../../src/domain';

/** A customer, with the way in which they usually order and pay. */
export interface DemoCustomer {
  fields: Partial<OrderFields> & Pick<OrderFields, 'channel' | 'customer_name'>;
  paymentMethod: PaymentMethod;
}

type CustomerRow = [name: string, address: string, note?: string];

export const WALK_IN_CUSTOMERS: DemoCustomer[] = (['card', 'cash', 'card'] as const).map(
  paymentMethod => ({
    fields: {
      channel: 'in_store',
      fulfilment_method: 'collection',
      customer_name: 'Walk-in customer',
    },
    paymentMethod,
  }),
);

// Ofcom reserves 07700 900000 to 900999 for fiction.
let nextPhoneSuffix = 900_101;

function defineCustomers(
  fields: Omit<DemoCustomer['fields'], 'customer_name'>,
  paymentMethod: PaymentMethod,
  rows: CustomerRow[],
): DemoCustomer[] {
  return rows.map(([customer_name, address, note]) => ({
    fields: {...fields, customer_name, address, note, customer_phone: `07700 ${nextPhoneSuffix++}`},
    paymentMethod,
  }));
}

export const DELIVERY_CUSTOMERS = [
  ...defineCustomers({channel: 'phone'}, 'cash', [
    ['Riverside Bakery', '14 Mill Lane, Whitby YO21 3DN', 'Use the side door before 11:00'],
    ['The Anchor Inn', '2 Quay Road, Whitby YO21 1DH'],
    ['Lighthouse Café', '31 Pier Road, Whitby YO21 3PU'],
    ['Corner Deli', '58 Church Street, Whitby YO22 4AS', 'Ring on arrival'],
  ]),
  ...defineCustomers({channel: 'web', delivery_fee_cents: 350}, 'online', [
    ['Seaview Guest House', '9 Crescent Avenue, Whitby YO21 3ED', 'Leave at reception'],
    ['Old Mill Studios', 'Unit 4, Larpool Lane, Whitby YO22 4NE'],
    ['Northgate Dental', '77 Northgate, Sleights YO22 5AA'],
    ['Abbey Bookshop', '6 Sandgate, Whitby YO22 4DB'],
  ]),
  ...defineCustomers({channel: 'other'}, 'transfer', [
    ['Harbour Rowing Club', 'The Boathouse, New Quay, Whitby YO21 1DW'],
    ['Little Acorns Nursery', '23 Orchard Way, Ruswarp YO21 1NL', 'Pack nuts separately'],
    ['Clifftop Holiday Cottages', '1 Cliff Lane, Sandsend YO21 3TB'],
  ]),
];

export const HANDOVER_CUSTOMERS = [
  ...defineCustomers(
    {channel: 'marketplace', fulfilment_method: 'carrier', delivery_fee_cents: 495},
    'online',
    [
      ['Fern & Field Florist', '40 Bridge Street, York YO1 6DD', 'Gift: no prices in the box'],
      ['Canal Yard Pottery', '12 Wharf Approach, Leeds LS1 4GH'],
      ['Hilltop Cycle Hire', '3 Station Road, Skipton BD23 1RT'],
    ],
  ),
  ...defineCustomers({channel: 'phone', fulfilment_method: 'collection'}, 'card', [
    ['Market Hall Kitchen', '5 Market Place, Whitby YO22 4DD'],
    ['Pavilion Theatre', 'West Cliff, Whitby YO21 3EN', 'Collecting after 16:00'],
  ]),
];
