import { createLocationFromPosition } from './saved-location';

const LONDON = { latitude: 51.5074, longitude: -0.1278, accuracyKm: 0.02 };

describe('createLocationFromPosition', () => {
  it('takes the name and country of the nearest city', () => {
    expect(createLocationFromPosition(LONDON, null)).toMatchObject({
      cityName: 'London',
      countryCode: 'GB',
    });
  });

  it('adds the time zone to a location that was saved without one', () => {
    const previous = { ...createLocationFromPosition(LONDON, null), timeZone: undefined };

    expect(createLocationFromPosition(LONDON, previous).timeZone).toBe('Europe/London');
  });

  it('updates the coordinates after a short move', () => {
    const previous = createLocationFromPosition(LONDON, null);

    const location = createLocationFromPosition({ ...LONDON, latitude: 51.51 }, previous);

    expect(location).toMatchObject({ cityName: 'London', latitude: 51.51 });
  });

  it('looks up a new city when short moves add up to a long one', () => {
    let location = createLocationFromPosition(LONDON, null);

    for (let latitude = 51.5; latitude > 50.82; latitude -= 0.02) {
      location = createLocationFromPosition({ ...LONDON, latitude }, location);
    }

    expect(location.cityName).toBe('Brighton');
  });
});
