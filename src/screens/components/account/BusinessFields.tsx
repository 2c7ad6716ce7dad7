import type {ComponentProps, ReactElement} from 'react';
import {CURRENCY_CODES, CURRENCY_NAMES} from '../../../domain';
import {SearchableSelectField} from '../forms/SearchableSelectField';
import {NameField} from './AccountFields';

export function formatCurrencyName(code: string): string {
  return `${code} · ${CURRENCY_NAMES[code]}`;
}

export function BusinessNameField(props: ComponentProps<typeof NameField>): ReactElement {
  return <NameField label="Business name" autoComplete="organization" {...props} />;
}

export function CurrencyField(): ReactElement {
  return (
    <SearchableSelectField
      name="currency"
      label="Currency"
      hint="It can't be changed once you add a product."
      searchPlaceholder="Search currencies"
      values={CURRENCY_CODES}
      getValueLabel={formatCurrencyName}
    />
  );
}
