import fc from 'fast-check';

import { formatPhone, maskPhoneInput, parsePhone } from './phone';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'US' }],
}));

test.each([
  ['(312) 555-0142', '+13125550142'],
  [' 1-312-555-0142 ', '+13125550142'],
  ['Tel: +44 (0)20 7946 0958', '+442079460958'],
  ['011 44 20 7946 0958', '+442079460958'],
  ['３１２５５５０１４２', '+13125550142'],
  ['312 555', null],
  ['not a number', null],
  ['', null],
])(
  'parsePhone parses "%s" as %s, before and after masking',
  (text, expected) => {
    expect(parsePhone(text)).toBe(expected);
    expect(parsePhone(maskPhoneInput(text))).toBe(expected);
  },
);

test.each([
  ['312', '(312'],
  ['3125550142', '(312) 555-0142'],
  ['+', '+'],
  ['+442079460958', '+44 20 7946 0958'],
])('maskPhoneInput formats "%s" as "%s"', (text, expected) => {
  expect(maskPhoneInput(text)).toBe(expected);
});

test('maskPhoneInput keeps every digit and is idempotent', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+?[0-9 ()-]{0,20}$/), text => {
      const masked = maskPhoneInput(text);
      expect(masked.replace(/\D/g, '')).toBe(text.replace(/\D/g, ''));
      expect(maskPhoneInput(masked)).toBe(masked);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('formatPhone leaves a short emergency number unchanged', () => {
  expect(formatPhone('911')).toBe('911');
});
