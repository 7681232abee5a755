import { expect, it } from 'vitest';
import '../../src/i18n';
import { formatClock, formatDay, formatTimeLeft, joinDetails } from '../../src/i18n/format';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [300, '5:00'],
  [3600, '1:00:00'],
  [5764, '1:36:04'],
  [-3, '0:00'],
  [NaN, '0:00'],
  [Infinity, '0:00'],
])('shows %d seconds on the clock as %s', (seconds, shown) => {
  expect(formatClock(seconds)).toBe(shown);
});

it.each([
  [21, '21 s left'],
  [59.7, '1 min left'],
  [1080, '18 min left'],
  [3590, '1 h left'],
  [3900, '1 h 5 min left'],
])('says that %d seconds are %s', (seconds, shown) => {
  expect(formatTimeLeft(seconds)).toBe(shown);
});

it.each([
  ['2027-01-07T00:01', 'Today'],
  ['2027-01-06T23:59', 'Yesterday'],
  ['2027-01-05T12:00', '5 Jan'],
  ['2026-12-28T12:00', '28 Dec 2026'],
])('names the day of %s by the calendar: %s', (moment, shown) => {
  expect(formatDay(moment, '2027-01-07T00:05')).toBe(shown);
});

it('leaves no stray dot where a detail is missing', () => {
  expect(joinDetails('', 'DLNA', false, null, 'Last used')).toBe('DLNA · Last used');
});
