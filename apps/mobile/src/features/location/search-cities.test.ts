import { searchCities } from './search-cities';

describe('searchCities', () => {
  it.each([
    'Cairo',
    'cairo ',
    ' CAIRO',
    'Le Caire',
    'le-caire',
    'القاهرة',
    'القَاهِرَة',
    'قاہرہ',
    'cair',
  ])('finds the capital of Egypt first for "%s"', (query) => {
    expect(searchCities(query)[0]).toMatchObject({ name: 'Cairo', countryCode: 'EG' });
  });

  it.each([
    ['ঢাকা', 'Dhaka'],
    ['Muqdisho', 'Mogadishu'],
    ['کراچی', 'Karachi'],
    ['Makkah', 'Mecca'],
    ['sao paulo', 'São Paulo'],
    ['tromso', 'Tromsø'],
    ['new york', 'New York City'],
    ['Sana’a', 'Sanaa'],
  ])('finds "%s" as %s', (query, expectedName) => {
    expect(searchCities(query)[0]?.name).toBe(expectedName);
  });

  it('lists London in England before London in Ontario', () => {
    expect(searchCities('London').slice(0, 2)).toMatchObject([
      { name: 'London', region: 'England' },
      { name: 'London', region: 'Ontario' },
    ]);
  });

  it('lists a city once when several of its names match', () => {
    expect(searchCities('kair').filter(({ name }) => name === 'Cairo')).toHaveLength(1);
  });

  it('returns at most 20 cities', () => {
    expect(searchCities('s')).toHaveLength(20);
  });

  it.each(['', '  ', '\n\t', '123', '.*', 'zzzzqq', '🕌'])('finds nothing for %j', (query) => {
    expect(searchCities(query)).toEqual([]);
  });
});
