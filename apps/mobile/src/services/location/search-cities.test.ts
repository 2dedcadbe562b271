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
    ['Chattogram', 'Chittagong'],
    ['Mekah', 'Mecca'],
    ['ملتان', 'Multān'],
    ['রংপুর', 'Rangpur'],
  ])('finds "%s" as %s', (query, expectedName) => {
    expect(searchCities(query)[0]?.name).toBe(expectedName);
  });

  it('lists London in England before London in Ontario', () => {
    expect(searchCities('London').slice(0, 2)).toMatchObject([
      { name: 'London', region: 'England' },
      { name: 'London', region: 'Ontario' },
    ]);
  });

  it('ranks a city above a larger one that once had its name', () => {
    expect(searchCities('Islamabad')[0]).toMatchObject({ name: 'Islamabad', countryCode: 'PK' });
  });

  it.each([
    ['Cairo, Egypt', { name: 'Cairo', countryCode: 'EG' }],
    ['le caire (Égypte)', { name: 'Cairo', countryCode: 'EG' }],
    ['hyderabad pak', { countryCode: 'PK' }],
    ['لاہور، پاکستان', { name: 'Lahore' }],
    ['London UK', { name: 'London', region: 'England' }],
    ['London,Ontario,Canada', { name: 'London', region: 'Ontario' }],
    ['Portland, ME', { name: 'Portland', region: 'Maine' }],
    ['Paris Texas', { name: 'Paris', region: 'Texas' }],
  ])('narrows "%s" to its region or country', (query, expectedCity) => {
    expect(searchCities(query)[0]).toMatchObject(expectedCity);
  });

  it('finds nothing when the country has no city of that name', () => {
    expect(searchCities('Karachi, France')).toEqual([]);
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
