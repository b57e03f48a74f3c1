import { getFirstName, getInitials } from './names';

test.each([
  ['Rose Whitfield', 'RW'],
  ['  maría  de la  Cruz ', 'MC'],
  ['Cher', 'C'],
  ['E\u0301mile Zola', 'ÉZ'],
  ['🌹 Rose', '🌹R'],
  ['', ''],
])('getInitials of "%s" is "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('getFirstName ignores leading whitespace', () => {
  expect(getFirstName('  Rose Whitfield')).toBe('Rose');
});
