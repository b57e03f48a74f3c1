import { z } from 'zod';
import { parsePhone } from './phone';

// These limits repeat those of the OpenAPI contract.
export const MAX_NAME_LENGTH = 60;
const MAX_EMAIL_LENGTH = 254;

export const nameSchema = z
  .string()
  // A pasted name can hold line breaks and tabs, which the server refuses.
  .overwrite(text => text.replace(/\s+/g, ' ').trim())
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'Enter a valid email address')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, 'Enter a valid email address');

/** Accepts a number as it is typed or pasted, and outputs its E.164 form. */
export const phoneSchema = z
  .string()
  .transform(parsePhone)
  .pipe(z.string('Enter a valid phone number'));
