import {IANAZone} from 'luxon';
import {z} from 'zod';
import {CURRENCY_CODES} from '../domain/index.ts';
import {codeTextSchema, longTextSchema, nameSchema} from '../http/schemas.ts';

const currencySchema = z
  .string()
  .toUpperCase()
  .refine(code => CURRENCY_CODES.includes(code), 'must be an ISO 4217 currency code');

const timeZoneSchema = codeTextSchema.refine(
  // Intl also accepts offsets such as +05:00, which PostgreSQL reads with the opposite sign.
  name => /^[a-z]/i.test(name) && IANAZone.isValidZone(name),
  'must be an IANA time zone name',
);

function createClearableSchema(schema: z.ZodString) {
  return schema.nullable().overwrite(text => text || null);
}

export const newBusinessSchema = z.object({
  name: nameSchema,
  currency: currencySchema,
  time_zone: timeZoneSchema,
});

export const businessProfileSchema = newBusinessSchema
  .extend({
    address: createClearableSchema(longTextSchema),
    phone: createClearableSchema(codeTextSchema),
    tax_number: createClearableSchema(codeTextSchema),
    receipt_footer: createClearableSchema(longTextSchema),
  })
  .partial();

export type NewBusiness = z.output<typeof newBusinessSchema>;
export type BusinessProfile = z.output<typeof businessProfileSchema>;
