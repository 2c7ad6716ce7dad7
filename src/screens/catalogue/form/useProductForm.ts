import {useFormik, type FormikProps} from 'formik';
import {useMemo, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {createValidator} from '../../../components';
import type {Product} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {buildProductCreation, buildProductEdits} from '../../../features/catalogue/productChanges';
import {createProductFormSchema} from '../../../features/catalogue/productFormSchema';
import {
  buildNewProductValues,
  buildProductValues,
  type ProductFormValues,
} from '../../../features/catalogue/productFormValues';
import {useAppDispatch, useAppStore} from '../../../store';
import {queueChanges, savePhoto} from '../../../sync';
import {useErrorToast} from '../../../sync/hooks';

interface ProductFormOptions {
  /** Undefined for a new product. */
  product?: Product;
  barcode?: string;
  onSaved: () => void;
}

export function useProductForm({
  product,
  barcode,
  onSaved,
}: ProductFormOptions): FormikProps<ProductFormValues> {
  const dispatch = useAppDispatch();
  const {getState} = useAppStore();
  const showError = useErrorToast();
  const {currency} = useFormatter();
  const [productId] = useState(() => product?.id ?? createUuid());
  // Read once: edits are the difference from what the user saw, not from the live product.
  const [initialValues] = useState(() =>
    product ? buildProductValues(product, currency) : buildNewProductValues(barcode),
  );
  const validate = useMemo(
    () =>
      createValidator<ProductFormValues>(
        createProductFormSchema({productId, currency, initialStock: initialValues.stock, getState}),
      ),
    [productId, currency, initialValues, getState],
  );

  const saveProduct = async (values: ProductFormValues) => {
    const {photoBase64} = values;
    const photo_url = photoBase64 ? await dispatch(savePhoto(photoBase64)) : values.photo_url;
    const buildChanges = product ? buildProductEdits : buildProductCreation;
    const changes = buildChanges({
      productId,
      currency,
      initialValues,
      values: {...values, photo_url},
    });
    await dispatch(queueChanges(changes));
  };

  return useFormik({
    initialValues,
    validate,
    onSubmit: values => saveProduct(values).then(onSaved, error => showError(error)),
  });
}
