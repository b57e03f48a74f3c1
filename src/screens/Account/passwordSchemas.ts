import { z } from 'zod';

// These limits repeat those of the OpenAPI contract.
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

export const currentPasswordSchema = z.string().min(1, 'Enter your password');

/** Counts code points and UTF-8 bytes, as the server does. */
export const newPasswordSchema = z
  .string()
  .refine(
    text => Array.from(text).length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    text => new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTES,
    'That’s too long. Choose a shorter password',
  );
