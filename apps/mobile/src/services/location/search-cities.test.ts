import { searchCities } from './search-cities';

const BANGLADESH_DISTRICTS = `
  কুমিল্লা ফেনী ব্রাহ্মণবাড়িয়া রাঙ্গামাটি নোয়াখালী চাঁদপুর লক্ষ্মীপুর চট্টগ্রাম কক্সবাজার খাগড়াছড়ি বান্দরবান
  সিরাজগঞ্জ পাবনা বগুড়া রাজশাহী নাটোর জয়পুরহাট চাঁপাইনবাবগঞ্জ নওগাঁ
  যশোর সাতক্ষীরা মেহেরপুর নড়াইল চুয়াডাঙ্গা কুষ্টিয়া মাগুরা খুলনা বাগেরহাট ঝিনাইদহ
  ঝালকাঠি পটুয়াখালী পিরোজপুর বরিশাল ভোলা বরগুনা সিলেট মৌলভীবাজার হবিগঞ্জ সুনামগঞ্জ
  নরসিংদী গাজীপুর শরীয়তপুর নারায়ণগঞ্জ টাঙ্গাইল কিশোরগঞ্জ মানিকগঞ্জ ঢাকা মুন্সিগঞ্জ রাজবাড়ী মাদারীপুর গোপালগঞ্জ ফরিদপুর
  পঞ্চগড় দিনাজপুর লালমনিরহাট নীলফামারী গাইবান্ধা ঠাকুরগাঁও রংপুর কুড়িগ্রাম শেরপুর ময়মনসিংহ জামালপুর নেত্রকোণা
`
  .trim()
  .split(/\s+/);

describe('searchCities', () => {
  it.each(['Cairo', 'cairo ', ' CAIRO', 'Le Caire', 'le-caire', 'القاهرة', 'القَاهِرَة', 'قاہرہ'])(
    'finds the capital of Egypt first for "%s"',
    (query) => {
      expect(searchCities(query)[0]).toMatchObject({ name: 'Cairo', countryCode: 'EG' });
    },
  );

  it.each([
    ['ঢাকা', 'Dhaka'],
    ['Muqdisho', 'Mogadishu'],
    ['کراچی', 'Karachi'],
    ['Makkah', 'Mecca'],
    ['sao paulo', 'São Paulo'],
    ['tromso', 'Tromsø'],
    ['new york', 'New York City'],
    ['Sana’a', 'Sanaa'],
    ['Chittagong', 'Chattogram'],
    ['Mekah', 'Mecca'],
    ['ملتان', 'Multan'],
    ['রংপুর', 'Rangpur'],
    ['mogad', 'Mogadishu'],
    ['cai', 'Cairo'],
    ['lon', 'London'],
    ['mec', 'Mecca'],
    ['Ely', 'Ely'],
    ['Kajang', 'Kajang'],
    ['Mirpur', 'Mirpur'],
    ['Jabuuti', 'Djibouti'],
    ['Prayagraj', 'Prayagraj'],
    ['Boorama', 'Borama'],
    ['Swat', 'Mingora'],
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
    ['Lahore Punjab', { name: 'Lahore', region: 'Punjab' }],
    ['London UK', { name: 'London', region: 'England' }],
    ['London,Ontario,Canada', { name: 'London', region: 'Ontario' }],
    ['Portland, ME', { name: 'Portland', region: 'Maine' }],
    ['Paris Texas', { name: 'Paris', region: 'Texas' }],
  ])('narrows "%s" to its region or country', (query, expectedCity) => {
    expect(searchCities(query)[0]).toMatchObject(expectedCity);
  });

  it('ranks an exact alternate name above the prefix of a larger city', () => {
    expect(searchCities('Gand')[0]).toMatchObject({ name: 'Gent', countryCode: 'BE' });
  });

  it('finds each of the 64 districts of Bangladesh in Bengali', () => {
    const cities = BANGLADESH_DISTRICTS.map((name) => searchCities(name)[0]);

    const names = cities.flatMap((city) => (city?.countryCode === 'BD' ? city.name : []));

    expect(new Set(names).size).toBe(64);
  });

  it.each(['Jerusalem', 'القدس'])('lists "%s" without a country', (query) => {
    expect(searchCities(query)[0]).toMatchObject({ name: 'Jerusalem', countryCode: '' });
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
