import {useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {Card, FormMoneyField, FormTextField} from '../../../components';
import {MAX_CODE_LENGTH, MAX_NAME_LENGTH} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {BarcodeFields} from './BarcodeFields';

export function IdentitySection(): ReactElement {
  const {currency} = useFormatter();
  const priceRef = useRef<TextInput>(null);
  const skuRef = useRef<TextInput>(null);
  const barcodeRef = useRef<TextInput>(null);
  return (
    <Card>
      <FormTextField name="name" label="Name" maxLength={MAX_NAME_LENGTH} nextFieldRef={priceRef} />
      <FormMoneyField
        ref={priceRef}
        name="price"
        label="Price"
        currency={currency}
        nextFieldRef={skuRef}
      />
      <FormTextField
        ref={skuRef}
        name="sku"
        label="SKU"
        placeholder="Your own short code"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_CODE_LENGTH}
        nextFieldRef={barcodeRef}
      />
      <BarcodeFields firstFieldRef={barcodeRef} />
    </Card>
  );
}
