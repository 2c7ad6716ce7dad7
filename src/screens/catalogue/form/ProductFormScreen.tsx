import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {
  Button,
  FieldError,
  Screen,
  SectionHeader,
  useDiscardGuard,
  useToast,
} from '../../../components';
import type {Product} from '../../../domain';
import type {ScreenProps} from '../../../navigation/routes';
import {ProductLoader} from '../../components/products/ProductLoader';
import {IdentitySection} from './IdentitySection';
import {LocationSection} from './LocationSection';
import {PhotoField} from './PhotoField';
import {StockSection} from './StockSection';
import {useProductForm} from './useProductForm';

export function ProductFormScreen({route}: ScreenProps<'ProductForm'>): ReactElement {
  const {productId, barcode} = route.params ?? {};
  if (productId === undefined) {
    return <ProductForm barcode={barcode} />;
  }
  return (
    <ProductLoader productId={productId} title="Edit product">
      {product => <ProductForm product={product} />}
    </ProductLoader>
  );
}

function ProductForm({product, barcode}: {product?: Product; barcode?: string}): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useProductForm({product, barcode, onSaved: closeForm});
  const {discardSheet, allowLeaving} = useDiscardGuard(form.dirty);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
    showToast(product ? 'Product saved' : 'Product added', {tone: 'success'});
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={product ? 'Edit product' : 'New product'}
        leading="close"
        footer={
          <>
            {form.submitCount > 0 && !form.isValid && (
              <FieldError message="Check the fields marked above" />
            )}
            <Button label="Save product" onPress={form.submitForm} />
          </>
        }>
        <PhotoField />
        <IdentitySection />
        <SectionHeader title="Stock" />
        <StockSection isNew={!product} />
        <SectionHeader title="Where to find it" />
        <LocationSection />
        {discardSheet}
      </Screen>
    </FormikProvider>
  );
}
