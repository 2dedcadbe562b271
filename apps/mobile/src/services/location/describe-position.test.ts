import { describePosition } from './describe-position';

it.each([
  ['Woodlands in northern Singapore', 1.4382, 103.789, 'SG', 'Asia/Singapore'],
  ['Johor Bahru, across the strait', 1.4655, 103.7578, 'MY', 'Asia/Kuala_Lumpur'],
  ['Benapole, at the border with India', 23.04, 88.9, 'BD', 'Asia/Dhaka'],
  ['Kuala Selangor, on the coast', 3.35, 101.25, 'MY', 'Asia/Kuala_Lumpur'],
  ['Yuma, at the border with California', 32.69, -114.62, 'US', 'America/Phoenix'],
  ['Réunion', -20.9, 55.5, 'RE', 'Indian/Reunion'],
])('finds the country and time zone of %s', (_name, latitude, longitude, countryCode, timeZone) => {
  expect(describePosition({ latitude, longitude })).toMatchObject({ countryCode, timeZone });
});

it('names Jerusalem', () => {
  expect(describePosition({ latitude: 31.776, longitude: 35.235 }).cityName).toBe('Jerusalem');
});

it('has a nautical time zone and no city name in the middle of the ocean', () => {
  expect(describePosition({ latitude: 30, longitude: -40 })).toMatchObject({
    cityName: undefined,
    timeZone: 'Etc/GMT+3',
  });
});
