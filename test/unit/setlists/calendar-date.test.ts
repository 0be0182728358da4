import { formatCalendarDate, getUpcomingSunday } from '@/domain/calendar-date';

test('the last minute of a day belongs to that day', () => {
  expect(formatCalendarDate(new Date(2027, 0, 3, 23, 59))).toBe('2027-01-03');
});

test.each([
  ['2027-01-08', '2027-01-10'],
  ['2027-01-10', '2027-01-10'],
  ['2026-12-28', '2027-01-03'],
])('the upcoming Sunday from %s is %s', (date, expected) => {
  expect(getUpcomingSunday(date)).toBe(expected);
});
