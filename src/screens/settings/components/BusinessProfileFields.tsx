import {useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {Card, Field, FormTextField, SectionHeader, Text} from '../../../components';
import {MAX_CODE_LENGTH, MAX_TEXT_LENGTH} from '../../../domain';
import {useAppSelector} from '../../../store';
import {selectProducts} from '../../../sync';
import {
  BusinessNameField,
  CurrencyField,
  formatCurrencyName,
} from '../../components/account/BusinessFields';
import {TimeZoneField} from '../../components/account/TimeZoneField';

export function BusinessProfileFields({currency}: {currency: string}): ReactElement {
  const hasProducts = useAppSelector(state => selectProducts(state).length > 0);
  const taxNumberRef = useRef<TextInput>(null);
  const footerRef = useRef<TextInput>(null);
  return (
    <>
      <Card>
        <BusinessNameField />
        {hasProducts ? (
          <Field label="Currency" hint="Fixed, because your products are priced in it.">
            <Text>{formatCurrencyName(currency)}</Text>
          </Field>
        ) : (
          <CurrencyField />
        )}
        <TimeZoneField />
      </Card>
      <SectionHeader title="On receipts and labels" />
      <Card>
        <FormTextField
          name="address"
          label="Address"
          multiline
          autoComplete="street-address"
          maxLength={MAX_TEXT_LENGTH}
        />
        <FormTextField
          name="phone"
          label="Phone"
          keyboardType="phone-pad"
          autoComplete="tel"
          maxLength={MAX_CODE_LENGTH}
          nextFieldRef={taxNumberRef}
        />
        <FormTextField
          ref={taxNumberRef}
          name="tax_number"
          label="Tax number"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_CODE_LENGTH}
          nextFieldRef={footerRef}
        />
        <FormTextField
          ref={footerRef}
          name="receipt_footer"
          label="Receipt footer"
          placeholder="Thank you for your order"
          multiline
          maxLength={MAX_TEXT_LENGTH}
        />
      </Card>
    </>
  );
}
