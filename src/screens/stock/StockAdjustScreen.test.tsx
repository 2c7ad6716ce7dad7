import {screen} from '@testing-library/react-native';
import {buildProduct} from '../../testing';
import {fillField, pressButton, pressControl} from '../../testing/interactions';
import {renderScreen} from '../../testing/renderScreen';

const product = buildProduct({stock: 10});
const options = {params: {productId: product.id}, products: [product]};

it.each([
  [[], 3, 'received'],
  [['Damaged'], -3, 'damaged'],
  [['Remove'], -3, 'damaged'],
  [['Correction'], 3, 'correction'],
  [['Correction', 'Remove'], -3, 'correction'],
])('saves the choices %j as %i %s', async (choices, delta, reason) => {
  const {listQueuedPayloads} = await renderScreen('StockAdjust', {...options, role: 'warehouse'});
  for (const choice of choices) {
    await pressControl('radio', choice);
  }
  await fillField('Quantity', '3');
  await fillField('Note', 'Top shelf');

  await pressButton(`Save as ${reason}`);

  expect(listQueuedPayloads()).toEqual([
    {type: 'stock.adjust', product_id: product.id, delta, reason, note: 'Top shelf'},
  ]);
});

it.each(['', '2.5', '1000001'])('refuses the quantity "%s"', async qty => {
  await renderScreen('StockAdjust', options);
  await fillField('Quantity', qty);

  await pressButton('Save as received');

  expect(screen.getByText('Enter a quantity from 1 to 1,000,000')).toBeOnTheScreen();
});

it('is not allowed for sales staff', async () => {
  await renderScreen('StockAdjust', {...options, role: 'sales'});

  expect(screen.getByText('Not allowed for your role')).toBeOnTheScreen();
});
