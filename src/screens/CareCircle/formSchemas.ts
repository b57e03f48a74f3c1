import { formatWithMask } from 'react-native-mask-input';
import { z } from 'zod';
import { parseJoinLink } from '../../navigation/destinations';
import { getServerNow } from '../../services/serverClock';
import { nameSchema, phoneSchema } from '../../utils/validation';

export const PAIRING_CODE_LENGTH = 6;
const IMEI_LENGTH = 15;
const INVITE_CODE_LENGTH = 8;
const MIN_BIRTH_YEAR = 1900;
const IMEI_MASK = Array.from('00 000000 000000 0', character =>
  character === '0' ? /\d/ : character,
);

/** NFKC turns the full-width digits of East Asian keyboards into ASCII. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Groups the digits as the watch's label does: "49 015420 323751 8". */
export function formatImei(text: string): string {
  return formatWithMask({ text: extractDigits(text), mask: IMEI_MASK }).masked;
}

function hasLuhnChecksum(digits: string): boolean {
  const sum = Array.from(digits, Number)
    .reverse()
    .map((digit, index) => (index % 2 === 0 ? digit : digit * 2))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return sum % 10 === 0;
}

export const imeiSchema = z
  .string()
  .overwrite(extractDigits)
  .length(IMEI_LENGTH, `Enter all ${IMEI_LENGTH} digits`)
  .refine(hasLuhnChecksum, 'This isn’t a valid IMEI. Check each digit.');

export const pairingSchema = z.object({
  imei: imeiSchema,
  code: z
    .string()
    .overwrite(extractDigits)
    .length(PAIRING_CODE_LENGTH, `Enter the ${PAIRING_CODE_LENGTH}-digit code`),
});

export const wearerSchema = z.object({
  name: nameSchema,
  birthYear: z
    .string()
    .transform(text => Number(extractDigits(text)))
    .refine(
      year => year >= MIN_BIRTH_YEAR && year <= getServerNow().getFullYear(),
      'Enter the year of birth, like 1945',
    ),
  phone: phoneSchema,
  timeZone: z.string().min(1, 'Choose a time zone'),
});

/** Accepts a code in any letter case and grouping, or a pasted invitation with its link. */
export const inviteCodeSchema = z
  .string()
  .overwrite(text =>
    (parseJoinLink(text) ?? text)
      .normalize('NFKC')
      .replace(/[^a-z0-9]/gi, '')
      .toUpperCase(),
  )
  .length(
    INVITE_CODE_LENGTH,
    `Enter the ${INVITE_CODE_LENGTH} letters and numbers`,
  );
