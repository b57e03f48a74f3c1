import fc from 'fast-check';
import {
  formatImei,
  imeiSchema,
  inviteCodeSchema,
  wearerSchema,
} from './formSchemas';
import { formatTimeZone, searchTimeZones } from './timeZones';

const IMEI = '490154203237518';
const WEARER = {
  name: 'Rose',
  birthYear: '1941',
  phone: '+13125550142',
  timeZone: 'America/Chicago',
};
const PROPERTY_OPTIONS = { seed: 20270110 };

describe('IMEI', () => {
  it.each([
    '49-015420-323751-8',
    ' IMEI: 49 015420 323751 8\n',
    '４９０１５４２０３２３７５１８',
  ])('accepts %j', text => {
    expect(imeiSchema.parse(formatImei(text))).toBe(IMEI);
  });

  it('refuses any single wrong digit', () => {
    fc.assert(
      fc.property(
        fc.nat(14),
        fc.integer({ min: 1, max: 9 }),
        (index, offset) => {
          const text =
            IMEI.slice(0, index) +
            ((Number(IMEI[index]) + offset) % 10) +
            IMEI.slice(index + 1);
          expect(imeiSchema.safeParse(text).error?.issues[0]?.message).toBe(
            'This isn’t a valid IMEI. Check each digit.',
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('never ends in a space, which Backspace could not remove', () => {
    fc.assert(
      fc.property(
        fc.nat(15),
        length => !formatImei(IMEI.slice(0, length)).endsWith(' '),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('invite code', () => {
  it.each([
    ' k7qm-2xpd ',
    'K7QM 2XPD',
    'Enter the code K7QM 2XPD, or open kinbell://join/K7QM2XPD',
  ])('reads %j', text => {
    expect(inviteCodeSchema.parse(text)).toBe('K7QM2XPD');
  });

  it('refuses a short code', () => {
    expect(inviteCodeSchema.safeParse('K7QM').error?.issues[0]?.message).toBe(
      'Enter the 8 letters and numbers',
    );
  });
});

describe('wearer', () => {
  it('cleans pasted details', () => {
    expect(
      wearerSchema.parse({
        ...WEARER,
        name: ' Rose\nWhitfield ',
        phone: '(312) 555-0142',
      }),
    ).toEqual({
      name: 'Rose Whitfield',
      birthYear: 1941,
      phone: '+13125550142',
      timeZone: 'America/Chicago',
    });
  });

  it.each(['', '41', '1899', '2999'])(
    'refuses the birth year %j',
    birthYear => {
      expect(
        wearerSchema.safeParse({ ...WEARER, birthYear }).error?.issues[0]?.path,
      ).toEqual(['birthYear']);
    },
  );
});

describe('time zones', () => {
  it.each([
    ['dallas', 'America/Chicago'],
    ['  SÃO paulo ', 'America/Sao_Paulo'],
    ['calcutta', 'Asia/Kolkata'],
    ['', 'America/New_York'],
  ])('finds %j first as %s', (query, expected) => {
    expect(searchTimeZones(query, 'America/New_York')[0]?.name).toBe(expected);
  });

  it('names a zone that the phone reports by an alias', () => {
    expect(formatTimeZone('Asia/Calcutta')).toBe('Calcutta (India Time)');
  });
});
