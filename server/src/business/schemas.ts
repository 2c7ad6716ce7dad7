import {IANAZone} from 'luxon';
import {z} from 'zod';
import {CURRENCY_CODES} from '../domain/index.ts';
import {codeTextSchema} from '../http/schemas.ts';

export const currencySchema = z
  .string()
  .toUpperCase()
  .refine(code => CURRENCY_CODES.includes(code), 'must be an ISO 4217 currency code');

export const timeZoneSchema = codeTextSchema.refine(
  // Intl also accepts offsets such as +05:00, which PostgreSQL reads with the opposite sign.
  name => /^[a-z]/i.test(name) && IANAZone.isValidZone(name),
  'must be an IANA time zone name',
);
