import { formatTableTime, formatTime } from './format-time';

const time = new Date('2027-02-20T06:24Z');

it('isolates an Urdu time as left-to-right text', () => {
  expect(formatTime(time, 'ur', 'UTC')).toMatch(/^\u20666:24\sAM\u2069$/);
});

it('gives only the digits of an Urdu time in a table', () => {
  expect(formatTableTime({ time }, 'ur', 'UTC')).toBe('6:24');
});
