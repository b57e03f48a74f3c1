import { getLocales } from 'expo-localization';
import {
  AsYouType,
  isSupportedCountry,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { formatWithMask } from 'react-native-mask-input';

function getDefaultCountry(): CountryCode {
  const { regionCode } = getLocales()[0];
  return regionCode && isSupportedCountry(regionCode) ? regionCode : 'US';
}

/** Returns the E.164 form of typed or pasted `text`, or null. A national number belongs to the phone's region. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, getDefaultCountry());
  return phone?.isValid() ? phone.number : null;
}

/** Returns "+1 312 555 0142" for an E.164 number, and any other text unchanged. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Formats a partly typed number. The result never ends in punctuation, so Backspace always removes a digit. */
export function maskPhoneInput(text: string): string {
  const digits = parseIncompletePhoneNumber(text);
  const template = new AsYouType(getDefaultCountry()).input(digits);
  const mask = Array.from(template, character =>
    /\d/.test(character) ? /\d/ : character,
  );
  return formatWithMask({ text: digits, mask }).masked;
}
