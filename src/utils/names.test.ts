import { getFirstName, getHeaderName, getInitials } from './names';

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

test.each([
  ['  Rose Whitfield', 'Rose'],
  ['Dr. Patel', 'Dr. Patel'],
  ['mrs Okafor', 'mrs Okafor'],
  ['J. Smith', 'J. Smith'],
  ['Drew Park', 'Drew'],
])('getFirstName of "%s" is "%s"', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});

test.each([
  ['Rose Whitfield', 'Rose Whitfield'],
  ['Wilhelmina Featherstonehaugh', 'Wilhelmina'],
])('getHeaderName of "%s" is "%s"', (name, expected) => {
  expect(getHeaderName(name)).toBe(expected);
});
