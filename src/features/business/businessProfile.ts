import type {Business} from '../../domain';

const PROFILE_FIELDS = [
  'name',
  'currency',
  'time_zone',
  'address',
  'phone',
  'tax_number',
  'receipt_footer',
] as const;

type ProfileValues = Record<(typeof PROFILE_FIELDS)[number], string>;

export function getProfileValues(business: Business | undefined): ProfileValues {
  return Object.fromEntries(
    PROFILE_FIELDS.map(field => [field, business?.[field] ?? '']),
  ) as ProfileValues;
}

/** Sending only these keeps what another Admin has changed since the form opened. */
export function getEditedValues(
  initialValues: ProfileValues,
  values: ProfileValues,
): Partial<ProfileValues> {
  const editedFields = PROFILE_FIELDS.filter(field => values[field] !== initialValues[field]);
  return Object.fromEntries(editedFields.map(field => [field, values[field]]));
}
