import { describe, expect, it } from 'vitest';
import { assessLabel } from './assess-label';

function getVerdict(text: string) {
  return assessLabel({ text }).verdict;
}

function getRuleIds(text: string) {
  return assessLabel({ text }).ingredients.map(({ ruleId }) => ruleId);
}

describe('drinks whose list names no alcohol', () => {
  it.each([
    'Water, malted barley, hops',
    'Wasser, Gerstenmalz, Hopfenextrakt',
    'Fermented apple juice, sugar',
  ])('doubts "%s"', (text) => {
    expect(getRuleIds(text)).toContain('brewed');
  });

  it.each(['13,5% vol.', 'Alc. 5.0% vol', '5% alc/vol', '4% ABV'])(
    'gives red for the strength "%s"',
    (strength) => {
      expect(getVerdict(`Grapes, sulphites. ${strength}`)).toBe('haram');
    },
  );

  it.each(['0.0% ABV', 'Alcohol 0.0%', '0% alcohol'])(
    'flags nothing for the strength "%s"',
    (strength) => {
      expect(getVerdict(`Grapes, sulphites. ${strength}`)).toBe('halal');
    },
  );

  it.each(['alcohol 0.3%', 'alcohol 10.0%', '10% alcohol'])(
    'gives red for the ingredient "%s"',
    (name) => {
      expect(getVerdict(`sugar, ${name}`)).toBe('haram');
    },
  );

  it('reads شراب as wine in an Urdu phrase', () => {
    expect(getVerdict('چاول کی شراب')).toBe('haram');
  });

  it('reads شراب as syrup in an Arabic phrase', () => {
    expect(getVerdict('شراب الجلوكوز')).toBe('halal');
  });
});

describe('animals that also give milk or eggs', () => {
  it.each([
    'butter goat curry',
    'sheep casing',
    'bouillon de poule',
    'lemak lembu',
    'دهن بقري',
    'گائے کی یخنی',
    'গরুর ফ্যাট',
    'maraq ari',
    'Schafsfett',
  ])('finds meat in "%s"', (text) => {
    expect(getRuleIds(text)).toEqual(['meat']);
  });

  it.each([
    'lait entier pasteurisé de vache',
    'lait de vache et de chèvre',
    'milk (cow, goat)',
    'susu sapi segar',
    'quail eggs',
  ])('permits "%s"', (text) => {
    expect(getVerdict(text)).toBe('halal');
  });
});

describe('words whose definition depends on their neighbour', () => {
  it.each(['hearts', 'pate', 'nuggets', 'coconut marshmallow', 'E471 cocoa powder'])(
    'doubts "%s"',
    (name) => {
      expect(getVerdict(`salt, ${name}`)).toBe('doubtful');
    },
  );

  it.each(['artichoke hearts', 'PATE DE CACAO', 'pâtes', 'Apfelsaft'])('permits "%s"', (name) => {
    expect(getVerdict(name)).toBe('halal');
  });

  it('reads a flavour as an imitation whatever follows it', () => {
    expect(getRuleIds('bacon flavour seasoning')).toEqual(['imitation']);
  });
});

describe('misread text', () => {
  it.each([
    ['E47l', 'E471'],
    ['E 4 7 1', 'E471'],
    ['E12O', 'E120'],
    ['El 20', 'E120'],
    ['salt 2,471', 'E471'],
  ])('reads "%s" as %s', (text, expectedCode) => {
    expect(assessLabel({ text }).ingredients.at(-1)?.additive?.code).toBe(expectedCode);
  });

  it.each([
    'E47',
    'E 47',
    'colour (E 1 2)',
    'emulsifier (soy lecithin, 47l)',
    'E4712%',
    'SIN 47',
    'INS 47111',
    '4711',
    'colour (199)',
    'preservative 299',
    'b33r',
  ])('doubts "%s"', (name) => {
    expect(getVerdict(`sugar, ${name}`)).toBe('doubtful');
  });

  it.each(['P O R K', 'por k', 'h4m', 'asindoux', 'Schwei nebauch'])(
    'gives red for "%s"',
    (name) => {
      expect(getVerdict(`sugar, ${name}`)).toBe('haram');
    },
  );

  it.each([
    'sucre, huile de',
    'sugar, contains',
    'sugar, ge',
    'sugar, ####, salt',
    '… flour, salt',
  ])('gives no verdict for the incomplete list "%s"', (text) => {
    expect(getVerdict(text)).toBeUndefined();
  });

  it('accepts a whole list whose trace warning is cut off', () => {
    expect(getVerdict('Sugar, cocoa. May contain nuts,')).toBe('halal');
  });
});

describe('claims', () => {
  it.each([
    'gelatin (non-veg)',
    'cheese (milk, non-vegetarian rennet)',
    'beef (not certified halal)',
    'poulet pas halal',
    'E471 حلال نہیں ہے',
    'gelatin xalaal ma aha',
    'gelatin (halal or kosher)',
    'thickeners (441, plant extract)',
    'Sugar, salt. Not suitable for vegetarians.',
  ])('does not clear "%s"', (text) => {
    expect(getVerdict(text)).toBe('doubtful');
  });

  it.each(['non-hydrogenated vegetable fat', 'pengemulsi (E471) (sumber tumbuhan)'])(
    'clears "%s"',
    (text) => {
      expect(getVerdict(text)).toBe('halal');
    },
  );
});

describe('negation', () => {
  it.each([
    'Not pork free.',
    'Not free from alcohol.',
    'With or without lard.',
    'Frito no toucinho.',
    'No beef, only pork and chicken.',
    'Free from gluten sausage (pork, rice and salt).',
  ])('flags "%s"', (sentence) => {
    expect(getVerdict(`Beans, salt. ${sentence}`)).toMatch(/haram|doubtful/);
  });

  it('flags a list that an opening claim runs into', () => {
    expect(getVerdict('Contains no preservatives, pork, water and salt. Rice.')).toBe('doubtful');
  });

  it.each([
    'Pork & alcohol free.',
    'No pork, lard or alcohol.',
    'No artificial colours or gelatin.',
    'This product does not contain any pork or alcohol.',
    'Sans ajout d’alcool.',
    'Ohne Schweinefleisch und Alkohol.',
    'سور کی چربی سے پاک',
    'শূকরের চর্বি নেই',
    'Doofaar kuma jiro.',
    '豚肉は使用していません',
    'Alkol ve domuz ürünleri içermez',
    'Ürünlerimizde domuz yağı ve katkıları yoktur.',
    'خالي من الكحول ومشتقات الخنزير',
  ])('flags nothing in "%s"', (sentence) => {
    expect(getVerdict(`Beans, salt. ${sentence}`)).toBe('halal');
  });
});

describe('text around the list', () => {
  it.each([
    'sucre issu du commerce équitable, lactosérum',
    'Teig hergestellt aus Mehl, Käse',
    'rice, trace elements, shrimp',
    'Zorblax. Other ingredients: cellulose, salt.',
    'Flour, salt. May contain nuts. Sauce: water, zorblax.',
    'Store in a cool, dry place. Keep frozen. Flour, zorblax.',
    'chocolate may contain nuts, whey',
    'Rice, sauce. Allergy advice: contains crustaceans.',
    'Flour, salt. Topped with slices of smoked zorblax.',
    'Dough: flour, salt. Filling: finely chopped smoked zorblax with herbs.',
  ])('keeps the doubtful ingredient in "%s"', (text) => {
    expect(getVerdict(text)).toBe('doubtful');
  });

  it.each(['Great with a cold beer.', 'À déguster avec du jambon.'])(
    'reports "%s" only as a mention',
    (sentence) => {
      expect(getRuleIds(`Flour, salt. ${sentence}`).at(-1)).toBe('mentioned');
    },
  );

  it.each([
    'Zorblax Crunch. Ingredients: oats, salt.',
    'Oats, salt. May contain nuts. Zorblax Ltd, Leeds.',
  ])('ignores the unknown name outside the list in "%s"', (text) => {
    expect(getVerdict(text)).toBe('halal');
  });
});

describe('items that name no substance', () => {
  it.each(['por', 'p*rk', 'hm', 'brut', 'hydrolysed', '🥓', 'gelatin (halal?)'])(
    'doubts "%s" in a list',
    (name) => {
      expect(getVerdict(`sugar, ${name}, salt`)).toBe('doubtful');
    },
  );

  it.each(['sugar, vitamins A, C, E, salt', 'sugar, onion (dried), salt'])(
    'flags nothing in "%s"',
    (text) => {
      expect(getVerdict(text)).toBe('halal');
    },
  );
});

describe('separators', () => {
  it.each([
    ['Sugar\nAlcohol\nSpices (cinnamon, clove, ginger, nutmeg)', 'haram'],
    ['Sugar\nAlcohol\nSpices: cinnamon, clove, ginger, nutmeg', 'haram'],
    ['water ● sugar ● alcohol ● salt', 'haram'],
    ['water *sugar *alcohol', 'haram'],
    ['water–sugar–alcohol', 'haram'],
    ['water   sugar   alcohol', 'haram'],
    ['sugar\nbrut\nsalt', 'doubtful'],
    ['1. sugar\n2. brut\n3. salt', 'doubtful'],
    ['Keep frozen\nPork\nSalt', 'haram'],
    ['Sugar\nSalt\nNo pork, lard or alcohol', 'halal'],
    ['sugar, vegetable\nfat, cocoa\nbutter, salt', 'halal'],
  ])('reads %j as %s', (text, expectedVerdict) => {
    expect(getVerdict(text)).toBe(expectedVerdict);
  });

  it.each(['water, sugar\nalcohol, salt', 'water, fish\ngelatin, salt'])(
    'doubts the line break in %j',
    (text) => {
      expect(getRuleIds(text)).toContain('line-break');
    },
  );
});

describe('questions', () => {
  it.each([
    ['E471 halal?', 'mixed-origin'],
    ['E471 (halal)?', 'mixed-origin'],
    ['is E471 vegan', 'mixed-origin'],
    ['is gelatin halal?', 'gelatin'],
    ['is gelatin halal', 'gelatin'],
    ['is ham halal?', 'pig'],
    ['is sugar halal or haram?', 'permitted'],
    ['is vegetable glycerin halal?', 'stated-source'],
    ['la gélatine est-elle halal', 'gelatin'],
    ['gelatin halal ke', 'gelatin'],
    ['کیا E471 حلال ہے؟', 'mixed-origin'],
    ['E471 কি হালাল', 'mixed-origin'],
    ['E471 ma xalaal baa', 'mixed-origin'],
  ])('gives "%s" the rule of its ingredient, %s', (text, expectedRuleId) => {
    expect(getRuleIds(text)).toEqual([expectedRuleId]);
  });
});

describe('headers', () => {
  it.each([
    'Sudedamosios dalys',
    'Ainesosat',
    'Složení',
    'Összetevők',
    'Συστατικά',
    'Thành phần',
    'सामग्री',
  ])('does not flag "%s"', (header) => {
    expect(getVerdict(`${header}: sugar, salt`)).toBe('halal');
  });
});
