import {z} from 'zod';
import {MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH} from '../domain/index.ts';
import {codeTextSchema} from '../http/schemas.ts';

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const currentPasswordSchema = z.string().max(MAX_PASSWORD_LENGTH);

/** A refresh token, or the token or code of a mail. */
export const secretSchema = codeTextSchema.min(1);

export const tokensSchema = z
  .object({access_token: z.string(), refresh_token: z.string()})
  .meta({id: 'Tokens'});

export type Tokens = z.output<typeof tokensSchema>;
