import { resolveTimeZone } from './resolve-time-zone';

afterEach(() => jest.restoreAllMocks());

it('keeps a name that the device supports', () => {
  expect(resolveTimeZone('Asia/Kolkata')).toBe('Asia/Kolkata');
});

it('uses the former name when the device rejects the current one', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_locale, { timeZone }) => {
    if (timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone');
  });

  expect(resolveTimeZone('Asia/Kolkata')).toBe('Asia/Calcutta');
});

it('returns undefined for a time zone that the device lacks', () => {
  expect(resolveTimeZone('Asia/Unknown')).toBeUndefined();
});

it('puts Morocco on UTC whatever the age of the time zone data', () => {
  expect(resolveTimeZone('Africa/Casablanca')).toBe('UTC');
});
