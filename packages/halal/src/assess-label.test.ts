import type { ModelIngredient } from '@companion/contracts/vision';
import { describe, expect, it } from 'vitest';
import { assessLabel, type Label } from './assess-label';
import { correctModelReading } from './correct-model-reading';

function createIngredient(name: string, fields: Partial<ModelIngredient> = {}): ModelIngredient {
  return { name, englishName: name, status: 'halal', reason: '', category: 'permitted', ...fields };
}

function assessPhoto(text: string, reading: Partial<NonNullable<Label['modelReading']>>) {
  const defaults = { englishTranslation: '', isComplete: true, isLegible: true, ingredients: [] };
  return assessLabel({ text, modelReading: { ...defaults, ...reading } });
}

describe('assessLabel without a model', () => {
  it.each(['', '  ', '12 % ()', 'Ingredients:', 'organic', 'sans porc', 'sugar, salt…'])(
    'gives no verdict for "%s"',
    (text) => {
      expect(assessLabel({ text }).verdict).toBeUndefined();
    },
  );

  it('still reports pork in a cut-off list', () => {
    expect(assessLabel({ text: 'lard, sugar…' })).toMatchObject({
      verdict: 'haram',
      isIncomplete: true,
    });
  });

  it('reports an alcoholic category although the list names no alcohol', () => {
    const label = { text: 'water, barley malt, hops', alcoholicCategory: 'Alcoholic drink' };

    expect(assessLabel(label).verdict).toBe('haram');
  });

  it('lists a repeated ingredient once', () => {
    expect(assessLabel({ text: 'Gelatin, gelatin' }).ingredients).toHaveLength(1);
  });
});

describe('assessLabel with a model reading', () => {
  it('overrules a model that calls pork gelatin halal', () => {
    const result = assessPhoto('pork gelatin', { ingredients: [createIngredient('Pork gelatin')] });

    expect(result.ingredients).toEqual([{ name: 'pork gelatin', status: 'haram', ruleId: 'pig' }]);
  });

  it('finds an ingredient that the model left out of its list', () => {
    const result = assessPhoto('sugar, lard', { ingredients: [createIngredient('sugar')] });

    expect(result.verdict).toBe('haram');
  });

  it('finds an ingredient that the model left out of its transcription', () => {
    expect(assessPhoto('sugar', { ingredients: [createIngredient('lard')] }).verdict).toBe('haram');
  });

  it('finds an ingredient that only the translation reveals', () => {
    const reading = { ingredients: [createIngredient('nguruwe')], englishTranslation: 'pork' };

    expect(assessPhoto('nguruwe', reading).verdict).toBe('haram');
  });

  it('finds an ingredient that only its English name reveals', () => {
    const ingredients = [createIngredient('nguruwe', { englishName: 'pork' })];

    expect(assessPhoto('nguruwe', { ingredients }).verdict).toBe('haram');
  });

  it('gives a model-only finding the reason of the model and the rule of its category', () => {
    const flags = { status: 'doubtful', reason: 'An insect dye.', category: 'insect' } as const;

    const result = assessPhoto('kermes', { ingredients: [createIngredient('kermes', flags)] });

    expect(result.ingredients).toEqual([
      { name: 'kermes', status: 'doubtful', ruleId: 'insect', modelReason: 'An insect dye.' },
    ]);
  });

  it('takes the status of the model when it is stricter', () => {
    const ingredients = [createIngredient('gelatin', { status: 'haram', category: 'pig' })];

    expect(assessPhoto('gelatin', { ingredients }).verdict).toBe('haram');
  });

  it('accepts an ingredient that only the model recognizes', () => {
    expect(assessPhoto('ulluco', { ingredients: [createIngredient('ulluco')] }).verdict).toBe(
      'halal',
    );
  });

  it('doubts an ingredient that neither the rules nor the model recognize', () => {
    const result = assessPhoto('sugar, zorblax', { ingredients: [createIngredient('sugar')] });

    expect(result.verdict).toBe('doubtful');
  });

  it('keeps a printed qualifier that the model dropped from the name', () => {
    const result = assessPhoto('E471 (from soy)', { ingredients: [createIngredient('E471')] });

    expect(result.verdict).toBe('halal');
  });

  it('uses a vegan claim although the model doubts the additive', () => {
    const ingredients = [
      createIngredient('E471', { status: 'doubtful', category: 'doubtful_origin' }),
    ];

    expect(assessPhoto('Sugar, E471. Vegan.', { ingredients }).verdict).toBe('halal');
  });

  it.each([{ isComplete: false }, { isLegible: false }])('gives no green for %o', (flags) => {
    const result = assessPhoto('sugar', { ingredients: [createIngredient('sugar')], ...flags });

    expect(result.verdict).toBeUndefined();
  });
});

describe('assessLabel after a correction', () => {
  const WINE = createIngredient('white wine', { status: 'haram', category: 'intoxicant' });
  const GELATIN = createIngredient('gelatin', { status: 'doubtful', category: 'doubtful_origin' });

  /** `texts` are the transcription and then each corrected text. */
  function getVerdict(texts: string[], ingredients: ModelIngredient[], englishTranslation: string) {
    let reading = { englishTranslation, ingredients, isComplete: true, isLegible: true };
    let text = texts[0] ?? '';
    for (const correctedText of texts.slice(1)) {
      reading = correctModelReading(reading, text, correctedText);
      text = correctedText;
    }
    return assessPhoto(text, reading).verdict;
  }

  it.each([
    ['salt, white wine', 'salt, white wine vinegar', 'doubtful', WINE],
    ['salt, white wine', 'salt, dry white wine', 'haram', WINE],
    ['salt, white wine', 'salt', 'halal', WINE],
    ['salt, gelatin', 'salt, fish gelatin', 'halal', GELATIN],
    ['salt, gelatin', 'salt, gelatin (fish)', 'halal', GELATIN],
  ])('makes "%s", corrected to "%s", %s', (text, correctedText, expectedVerdict, ingredient) => {
    expect(getVerdict([text, correctedText], [ingredient], text)).toBe(expectedVerdict);
  });

  it('keeps the first correction after a second one', () => {
    const texts = ['salt, white wine', 'salt', 'salt, sugar'];

    expect(getVerdict(texts, [WINE], 'salt, white wine')).toBe('halal');
  });

  it('keeps a warning that only the translation reveals when another ingredient is deleted', () => {
    const rest = 'cukrus, druska. Gali būti nedidelių kiaulienos pėdsakų.';
    const ingredients = ['vanduo', 'cukrus', 'druska'].map((name) => createIngredient(name));
    const translation = 'Water, sugar, salt. May contain traces of pork.';

    expect(getVerdict([`vanduo, ${rest}`, rest], ingredients, translation)).toBe('doubtful');
  });

  it('keeps the finding for an edited ingredient that only the model recognizes', () => {
    const ingredients = [createIngredient('nguruwe', { status: 'haram', category: 'pig' })];

    expect(getVerdict(['salt, nguruwe', 'salt, smoked nguruwe'], ingredients, '')).toBe('haram');
  });

  it('keeps a finding that the transcription never named', () => {
    expect(getVerdict(['salt, water', 'salt'], [WINE], '')).toBe('haram');
  });

  it('keeps nothing of the reading when the whole text is replaced', () => {
    expect(getVerdict(['salt, water', 'oats'], [WINE], 'pork')).toBe('halal');
  });
});
