import {useFormikContext} from 'formik';
import {useRef, useState, type ReactElement} from 'react';
import {Keyboard, type TextInput} from 'react-native';
import {
  Card,
  createOptions,
  FormTextField,
  IconTile,
  ListRow,
  RowGroup,
  SegmentedControl,
} from '../../../components';
import {FULFILMENT_METHODS, isCounterSale, WALK_IN_CUSTOMER_NAME} from '../../../domain';
import type {CustomerContact} from '../../../features/customers/cachedCustomers';
import {useFillCustomer} from '../../../features/customers/useFillCustomer';
import type {OrderFormValues} from '../../../features/orders/form/orderFormValues';
import {FULFILMENT_LABELS} from '../../../formatting';
import {
  CustomerSuggestions,
  type CustomerFieldName,
} from '../../customers/entryPoints/CustomerSuggestions';

const FULFILMENT_OPTIONS = createOptions(FULFILMENT_METHODS, FULFILMENT_LABELS);

export function CustomerSection({canChangeMethod}: {canChangeMethod: boolean}): ReactElement {
  const {values, setFieldValue} = useFormikContext<OrderFormValues>();
  const fillCustomer = useFillCustomer();
  const [isExpanded, setIsExpanded] = useState(false);
  // Not cleared on blur, which precedes the press of a suggestion.
  const [searchFieldName, setSearchFieldName] = useState<CustomerFieldName>();
  const phoneRef = useRef<TextInput>(null);
  const addressRef = useRef<TextInput>(null);
  const isWalkIn = values.customer_name === WALK_IN_CUSTOMER_NAME;
  const showsAddress = values.fulfilment_method !== 'collection' || values.address !== '';

  const selectCustomer = (contact: CustomerContact) => {
    fillCustomer(contact);
    setSearchFieldName(undefined);
    Keyboard.dismiss();
  };

  if (isWalkIn && isCounterSale(values) && !isExpanded) {
    return (
      <RowGroup>
        <ListRow
          title={WALK_IN_CUSTOMER_NAME}
          subtitle="Add a name, phone or delivery"
          leading={<IconTile icon="account-outline" />}
          hasChevron
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  // Autofill is off because it would offer the member's own details, not the customer's.
  return (
    <Card>
      <FormTextField
        name="customer_name"
        label="Customer name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={isWalkIn}
        nextFieldRef={phoneRef}
        onFocus={() => setSearchFieldName('customer_name')}
      />
      {searchFieldName === 'customer_name' && (
        <CustomerSuggestions fieldName={searchFieldName} onSelect={selectCustomer} />
      )}
      <FormTextField
        ref={phoneRef}
        name="customer_phone"
        label="Phone"
        keyboardType="phone-pad"
        autoComplete="off"
        nextFieldRef={showsAddress ? addressRef : undefined}
        onFocus={() => setSearchFieldName('customer_phone')}
      />
      {searchFieldName === 'customer_phone' && (
        <CustomerSuggestions fieldName={searchFieldName} onSelect={selectCustomer} />
      )}
      {canChangeMethod && (
        <SegmentedControl
          label="Fulfilment"
          options={FULFILMENT_OPTIONS}
          value={values.fulfilment_method}
          onChange={method => setFieldValue('fulfilment_method', method)}
        />
      )}
      {showsAddress && (
        <FormTextField
          ref={addressRef}
          name="address"
          label="Address"
          autoCapitalize="words"
          autoComplete="off"
          multiline
          onFocus={() => setSearchFieldName(undefined)}
        />
      )}
    </Card>
  );
}
