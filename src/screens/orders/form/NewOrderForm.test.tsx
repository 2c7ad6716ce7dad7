import {act, screen} from '@testing-library/react-native';
import type {OrderPrefill} from '../../../features/orders/form/orderPrefill';
import {buildProduct} from '../../../testing';
import {fillField, pressButton, pressControl} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';

const product = buildProduct({name: 'Oat biscuits', barcode: '036000291452', stock: 3});
const options = {role: 'sales' as const, products: [product, buildProduct()]};
const QUANTITY_LABEL = 'Quantity of Oat biscuits';

function renderFilledForm(fields: OrderPrefill = {}) {
  const prefill = {
    customer_name: 'Corner Café',
    lines: [{product_id: product.id, qty: 1}],
    ...fields,
  };
  return renderScreen('OrderForm', {...options, params: {prefill}});
}

describe('lines', () => {
  test('adds a product found by search', async () => {
    await renderScreen('OrderForm', options);
    await pressButton('Add a product');
    await fillField('Name, SKU or barcode', 'bisc oat');

    await pressButton(/^Oat biscuits/);

    expect(screen.getByLabelText(QUANTITY_LABEL)).toHaveDisplayValue('1');
  });

  test('adds a scanned unit to the existing line', async () => {
    const {platform} = await renderFilledForm();
    await pressButton('Scan products');
    await act(async () => platform.camera.showOnce('0036000291452'));

    await pressButton(/^Done/);

    expect(screen.getByLabelText(QUANTITY_LABEL)).toHaveDisplayValue('2');
  });

  test('reports an unknown code', async () => {
    const {platform} = await renderFilledForm();
    await pressButton('Scan products');

    await act(async () => platform.camera.showOnce('999'));

    expect(screen.getByText('Unknown code')).toBeOnTheScreen();
  });

  test('offers a manager to link an unknown code', async () => {
    const {platform} = await renderScreen('OrderForm', {...options, role: 'manager'});
    await pressButton('Scan products');

    await act(async () => platform.camera.showOnce('999'));

    expect(screen.getByRole('button', {name: 'Link to product'})).toBeOnTheScreen();
  });

  test('saves a typed quantity and price', async () => {
    const {listQueuedPayloads} = await renderFilledForm();
    await fillField(QUANTITY_LABEL, '12');
    await pressButton(/^Oat biscuits/);
    await fillField('Price each', '7,45');
    await pressButton('Set price');

    await pressButton('Save');

    expect(listQueuedPayloads()).toMatchObject([{lines: [{qty: 12, unit_price_cents: 745}]}]);
  });

  test('disables saving once the last line is removed', async () => {
    await renderFilledForm();

    await pressButton('Remove Oat biscuits');

    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });
});

describe('saving', () => {
  test("requires the customer's name", async () => {
    await renderFilledForm({customer_name: '  '});

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent("Enter the customer's name");
  });

  test('refuses a discount above the value of the order', async () => {
    await renderFilledForm({discount_cents: 1001});

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/discount is more than/);
  });

  test('includes the note, due date and fees', async () => {
    const {listQueuedPayloads, platform} = await renderFilledForm();
    platform.datePicker.setNextDate('2030-05-01');
    await pressButton(/^Note, due date and fees/);
    await fillField('Note', 'Ring twice');
    await fillField('Delivery fee', '4.50');
    await pressButton(/^Due date/);
    await pressButton('Done');

    await pressButton('Save');

    expect(listQueuedPayloads()).toMatchObject([
      {note: 'Ring twice', due_date: '2030-05-01', delivery_fee_cents: 450},
    ]);
  });

  test('creates and confirms in one step', async () => {
    const {listQueuedPayloads} = await renderFilledForm();

    await pressButton('Save and confirm');

    expect(listQueuedPayloads()).toMatchObject([{type: 'order.create'}, {to_status: 'confirmed'}]);
  });

  test('saves without confirming when stock is short', async () => {
    const {listQueuedPayloads} = await renderFilledForm();
    await fillField(QUANTITY_LABEL, '4');
    await pressButton('Save and confirm');

    await pressButton('Save without confirming');

    expect(listQueuedPayloads()).toMatchObject([{type: 'order.create'}]);
  });

  test('defaults an in-store order to a walk-in collection', async () => {
    const {listQueuedPayloads} = await renderFilledForm({customer_name: ''});
    await pressControl('radio', 'In store');

    await pressButton('Save');

    expect(listQueuedPayloads()).toMatchObject([
      {customer_name: 'Walk-in customer', fulfilment_method: 'collection'},
    ]);
  });
});

describe('draft', () => {
  async function renderDraft() {
    const app = await renderScreen('OrderForm', options);
    await fillField('Customer name', 'Corner Café');
    return app;
  }

  test('survives a restart', async () => {
    const {restart} = await renderDraft();
    screen.unmount();

    await renderScreen('OrderForm', {testStore: await restart()});

    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Corner Café');
  });

  test('survives a visit to the counter sale', async () => {
    await renderDraft();
    await pressButton('Close');
    await pressButton('Counter sale');
    await pressButton('Close');

    await pressButton('New order');

    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Corner Café');
  });

  test('is removed once the order is saved', async () => {
    const {store} = await renderFilledForm();
    await fillField('Phone', '01632 960117');

    await pressButton('Save');

    expect(store.getState().orderDrafts.drafts).toEqual([]);
  });

  test('can be discarded after it is restored', async () => {
    await renderDraft();
    await pressButton('Close');
    await pressButton('New order');
    await pressButton('Start again');

    await pressButton('Discard draft');

    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('');
  });
});
