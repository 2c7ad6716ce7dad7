import {act, render, screen} from '@testing-library/react-native';
import {Formik, type FormikProps} from 'formik';
import {createRef} from 'react';
import {INITIAL_ADJUSTMENT, type AdjustmentValues} from '../../features/catalogue/stockAdjustment';
import {buildProduct} from '../../testing';
import {StockPreview} from './StockPreview';

it('does not add the quantity again when its own change updates the stock', async () => {
  const formRef = createRef<FormikProps<AdjustmentValues>>();
  const buildPreview = (stock: number) => (
    <Formik
      innerRef={formRef}
      initialValues={{...INITIAL_ADJUSTMENT, qty: '12'}}
      onSubmit={() => new Promise(() => undefined)}>
      <StockPreview product={buildProduct({stock})} />
    </Formik>
  );
  render(buildPreview(10));
  await act(async () => {
    formRef.current?.submitForm();
  });

  screen.rerender(buildPreview(22));

  expect(screen.root).toHaveTextContent(/22New stock/);
});
