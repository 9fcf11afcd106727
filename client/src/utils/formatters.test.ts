import { FORMATTERS, formatCountdown, formatPhone } from './formatters';

it.each([
  ['id', 0, 'Rp 0'],
  ['id', 10750, 'Rp 10.750'],
  ['id', 1000000, 'Rp 1.000.000'],
  ['en', 13000, 'Rp 13,000'],
])('formats rupiah in %s: %d as %s', (language, amount, expected) => {
  expect(FORMATTERS[language].formatRupiah(amount)).toBe(expected);
});

it.each([
  ['en', 4300, '4.3 km'],
  ['id', 4300, '4,3 km'],
  ['en', 2000, '2 km'],
  ['en', 846, '850 m'],
  ['en', 997, '1 km'],
])('formats a distance in %s: %d m as %s', (language, meters, expected) => {
  expect(FORMATTERS[language].formatDistance(meters)).toBe(expected);
});

it('formats a duration under a minute as one minute', () => {
  expect(FORMATTERS.en.formatDuration(10)).toBe('1 min');
});

it('separates hours and minutes with a period in Indonesian', () => {
  expect(FORMATTERS.id.formatTime('2027-01-08T00:24:00Z')).toBe('07.24');
});

it.each([
  [600, '10:00'],
  [65, '1:05'],
  [0, '0:00'],
])('formats a countdown of %d seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

it('groups the digits of a phone number', () => {
  expect(formatPhone('+6281234567890')).toBe('+62 812-3456-7890');
});
