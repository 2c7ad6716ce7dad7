import {z} from 'zod';
import {MAIL_CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH} from '../domain/index.ts';
import {codeTextSchema, uuidSchema} from '../http/schemas.ts';

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const currentPasswordSchema = z.string().max(MAX_PASSWORD_LENGTH);

/** A refresh token, or the token of a mailed link. */
export const secretSchema = codeTextSchema.min(1);

export const codeSchema = z.string().trim().length(MAIL_CODE_LENGTH).regex(/^\d+$/);

export const tokenOrCodeSchema = z.union(
  [z.object({token: secretSchema}), z.object({code: codeSchema})],
  'must have token or code',
);

export const deviceIdSchema = uuidSchema
  .optional()
  .describe(
    'Random id of the app installation. A magic link used on the device that signed up keeps the password.',
  );

export const tokensSchema = z
  .object({access_token: z.string(), refresh_token: z.string()})
  .meta({id: 'Tokens'});

export type Tokens = z.output<typeof tokensSchema>;
export type TokenOrCode = z.output<typeof tokenOrCodeSchema>;
