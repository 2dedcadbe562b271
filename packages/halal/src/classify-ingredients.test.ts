import { describe, expect, it } from 'vitest';
import { classifyText } from './classify-text';
import { computeVerdict } from './compute-verdict';

function getVerdict(text: string) {
  return computeVerdict(classifyText(text));
}

describe('haram ingredients', () => {
  it.each([
    'PORK GELATIN',
    'guimauve (sucre, gélatine de porc)',
    'lemak babi',
    'سور کی چربی',
    'শূকরের চর্বি',
    'hilib doofaar',
    'دهن الخِنزير',
    'Kochhinterschinken',
    'manteca de cerdo',
    'mięso wieprzowe',
    'свиной жир',
    '小麦粉、精制猪油、白砂糖',
    '豚肉エキス',
    '돼지고기',
    'เนื้อหมู',
  ])('finds the pig in "%s"', (text) => {
    expect(classifyText(text)).toContainEqual(expect.objectContaining({ ruleId: 'pig' }));
  });

  it.each(['white wine', 'rhum', 'water, alcohol', 'beef blood'])('flags "%s"', (text) => {
    expect(getVerdict(text)).toBe('haram');
  });

  it.each(['p0rk', 'Schwelnefleisch', 'vln blanc', 'sain- doux', 'ｐｏｒｋ', 'po\u200brk'])(
    'reads through the misprint in "%s"',
    (text) => {
      expect(getVerdict(text)).toBe('haram');
    },
  );
});

describe('names that only resemble a haram one', () => {
  it.each([
    'sugar alcohol',
    'root beer',
    'chocolate liquor',
    'bourbon vanilla',
    'vinaigre d’alcool',
    'graham flour',
    'collard greens',
    'blood orange',
    'vine tomatoes',
    'levure de bière',
    'Branntweinessig',
    'Holunderbeersaft',
    'pâte de cacao',
  ])('permits "%s"', (text) => {
    expect(getVerdict(text)).toBe('halal');
  });
});

describe('doubtful ingredients', () => {
  it.each([
    ['turkey bacon', 'meat'],
    ['jambon cuit de dinde', 'meat'],
    ['pâté', 'meat'],
    ['kosher gelatin', 'gelatin'],
    ['E441', 'gelatin'],
    ['enzymes', 'rennet'],
    ['whey powder', 'cheese'],
    ['carmine', 'insect'],
    ['vinaigre de vin blanc', 'wine-vinegar'],
    ['vanilla extract', 'carrier-alcohol'],
    ['rum flavour', 'imitation'],
    ['squid', 'seafood'],
    ['viande de cheval', 'horse'],
    ['emulsifier', 'unstated-source'],
    ['zorblax powder', 'unrecognized'],
    ['E9999', 'unrecognized'],
  ])('gives "%s" the rule %s', (text, ruleId) => {
    expect(classifyText(text)).toMatchObject([{ status: 'doubtful', ruleId }]);
  });

  it.each([
    'E471',
    'e-471',
    'E 471',
    'INS 471',
    'emulsifier (471)',
    'ই-৪৭১',
    'E٤٧١',
    'E४७१',
    'E๔๗๑',
    'émulsifiant (SIN 471)',
    'emulsifier INS no 471',
  ])('identifies the additive in "%s"', (text) => {
    expect(classifyText(text).at(-1)).toMatchObject({
      status: 'doubtful',
      additive: { code: 'E471', origin: 'mixed' },
    });
  });
});

describe('qualifiers', () => {
  it.each([
    'E471 (origine végétale)',
    'mono- and diglycerides of fatty acids of vegetable origin',
    'vegetable emulsifiers (471, 322)',
    'fish gelatin',
    'cheese (milk, salt, microbial rennet)',
    'halal beef gelatin',
  ])('clears "%s"', (text) => {
    expect(getVerdict(text)).toBe('halal');
  });

  it.each([
    'vegetable oil, E471',
    'vegetable oil and gelatin',
    'vegetable oil gelatin',
    'gelatin and E471 (vegetable)',
    'E471 (contains soy)',
    'E471 (animal or vegetable)',
    'fish, gelatin',
    'non-halal beef',
  ])('leaves "%s" doubtful', (text) => {
    expect(getVerdict(text)).toBe('doubtful');
  });

  it.each(['turkey, bacon', 'chicken and ham', 'turkey bacon (turkey, pork fat)', 'halal pork'])(
    'leaves "%s" haram',
    (text) => {
      expect(getVerdict(text)).toBe('haram');
    },
  );

  it('treats alcohol inside a flavouring as a carrier', () => {
    expect(classifyText('flavouring (water, alcohol)').at(-1)?.ruleId).toBe('carrier-alcohol');
  });
});

describe('clauses', () => {
  it.each([
    'sucre, sans porc',
    'sucre. Sans gélatine de porc ni alcool',
    'sugar, alcohol-free flavouring',
    'Sugar. Free from pork, alcohol and gelatin.',
    'سكر، خالي من دهن الخنزير',
    'Sugar. May contain traces of crustaceans.',
  ])('finds nothing in "%s"', (text) => {
    expect(getVerdict(text)).toBe('halal');
  });

  it.each([
    'gluten-free pork sausage',
    'free range pork',
    'pork free of antibiotics',
    'no nitrite bacon',
    'sans gluten, porc',
    'jambon sans couenne',
    'oil (may contain one or more of: canola, lard)',
  ])('keeps the pig in "%s"', (text) => {
    expect(getVerdict(text)).toBe('haram');
  });

  it('treats traces of pork as doubtful', () => {
    expect(classifyText('Sel. Traces éventuelles de porc').at(-1)?.ruleId).toBe('pork-traces');
  });

  it('ignores prose after the list', () => {
    expect(getVerdict('Oats, salt. Our family has milled these since 1921.')).toBe('halal');
  });
});
