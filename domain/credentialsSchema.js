/** Validates the sign-in forms. Each error message is a key under `validation` in the locales. */
import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .min(1, 'emailRequired')
  .pipe(z.email({ pattern: z.regexes.rfc5322Email, error: 'emailInvalid' }));

export const CREDENTIALS_SCHEMAS = {
  signIn: z.object({ email: emailSchema, password: z.string().min(1, 'passwordRequired') }),
  createAccount: z.object({
    email: emailSchema,
    password: z.string().min(MIN_PASSWORD_LENGTH, 'passwordTooShort'),
  }),
  resetPassword: z.object({ email: emailSchema }),
};
