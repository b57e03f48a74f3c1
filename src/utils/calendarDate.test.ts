import {
  addCalendarDays,
  countDaysFrom,
  formatRelativeDate,
  getDateAtOffset,
} from './calendarDate';

test.each([
  [-360, '2027-01-10'],
  [540, '2027-01-11'],
  [-180, '2027-01-11'],
])('at offset %i, 03:00 UTC on January 11 is on %s', (offset, expected) => {
  expect(getDateAtOffset(new Date('2027-01-11T03:00:00Z'), offset)).toBe(
    expected,
  );
});

test('day arithmetic agrees with UTC on every day of a leap year', () => {
  for (let dayCount = 0; dayCount <= 366; dayCount++) {
    const expected = new Date(Date.UTC(2028, 0, 1 + dayCount))
      .toISOString()
      .slice(0, 10);

    expect(addCalendarDays('2028-01-01', dayCount)).toBe(expected);
    expect(countDaysFrom('2028-01-01', expected)).toBe(dayCount);
  }
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-13', 'In 3 days'],
  ['2026-12-31', '10 days ago'],
])('on January 10, %s is "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-10')).toBe(expected);
});
