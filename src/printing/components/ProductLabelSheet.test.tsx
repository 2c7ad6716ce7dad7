import {fireEvent, screen} from '@testing-library/react-native';
import {getPrintedBarcodes} from '../../../dev/fakes/printer/printoutContent';
import {buildProduct} from '../../testing/factories';
import {pressButton} from '../../testing/interactions';
import {renderSheet} from '../testing/renderSheet';
import {ProductLabelSheet} from './ProductLabelSheet';

function renderLabelSheet(sku: string) {
  return renderSheet(
    <ProductLabelSheet products={[buildProduct({sku})]} isOpen onClose={jest.fn()} />,
  );
}

it('prints the chosen number of copies', async () => {
  const {platform} = await renderLabelSheet('HON-340');
  fireEvent.changeText(screen.getByLabelText('Copies'), '2');

  await pressButton('Print 2 labels');

  await screen.findByText('2 labels sent to the printer');
  expect(platform.printer.getState().printouts.map(getPrintedBarcodes)).toEqual([
    ['HON-340'],
    ['HON-340'],
  ]);
});

it('warns when the product has no code that fits the paper', async () => {
  await renderLabelSheet('HONEY-WILDFLOWER-340');

  expect(screen.getByText('A barcode can’t be printed')).toBeOnTheScreen();
});
