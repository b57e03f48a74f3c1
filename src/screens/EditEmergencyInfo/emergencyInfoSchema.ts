import { z } from 'zod';
import { parsePhone } from '../../utils/phone';

// These limits repeat those of the OpenAPI contract; the inputs enforce them.
export const MAX_LENGTHS = {
  homeAddress: 300,
  doorCode: 100,
  conditions: 1000,
  medicines: 1000,
  allergies: 1000,
  emergencyNumber: 40,
};

/** Returns a short number's digits, a full number's E.164 form, '' for blank text, or null. */
function parseEmergencyNumber(text: string): string | null {
  const compactText = text.replace(/[\s-]/g, '');
  return /^(\d{2,6})?$/.test(compactText) ? compactText : parsePhone(text);
}

const textSchema = z.string().trim();

export const emergencyInfoSchema = z.object({
  homeAddress: textSchema,
  doorCode: textSchema,
  conditions: textSchema,
  medicines: textSchema,
  allergies: textSchema,
  emergencyNumber: z
    .string()
    .transform(parseEmergencyNumber)
    .pipe(z.string('Enter a short number like 911, or a full phone number')),
});
