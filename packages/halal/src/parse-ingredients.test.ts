import { describe, expect, it } from 'vitest';
import { parseIngredients } from './parse-ingredients';

function parseNames(text: string) {
  return parseIngredients(text).ingredients.map(({ name }) => name);
}

function findIngredient(text: string, name: string) {
  return parseIngredients(text).ingredients.find((ingredient) => ingredient.name === name);
}

describe('parseIngredients', () => {
  it.each([
    ['percentages', 'tomatoes 80%, salt (1.5 %)', ['tomatoes', 'salt']],
    ['decimal commas', 'lait 35,5 %, sucre 4,2%', ['lait', 'sucre']],
    ['allergen markup', 'farine de _blé_, _œuf_', ['farine de blé', 'œuf']],
    ['Arabic commas', 'سكر، ملح؛ ماء', ['سكر', 'ملح', 'ماء']],
    ['dashes', 'eau - demi-sel - sucre', ['eau', 'demi-sel', 'sucre']],
    ['one ingredient a line', 'sugar\nalcohol', ['sugar', 'alcohol']],
    ['wrapped lines', 'salt, wine\nvinegar, water', ['salt', 'wine vinegar', 'water']],
    ['a stray closing bracket', 'sugar) salt', ['sugar', 'salt']],
    ['Bengali digits', 'ই-৪৭১', ['ই-471']],
  ])('reads %s', (_, text, expectedNames) => {
    expect(parseNames(text)).toEqual(expectedNames);
  });

  it.each([
    ['cake [chocolate (cocoa, sugar), flour]', 'sugar', 'chocolate'],
    ['cake [chocolate (cocoa, sugar), flour]', 'flour', 'cake'],
    ['compote (12%) (water, lemon)', 'lemon', 'compote'],
    ['emulsifier: E471, salt', 'E471', 'emulsifier'],
    ['emulsifier: E471, salt', 'salt', undefined],
    ['sauce (water, salt. Rice', 'Rice', undefined],
  ])('in "%s" gives %s the parent %s', (text, name, expectedParentName) => {
    expect(findIngredient(text, name)?.parent?.name).toBe(expectedParentName);
  });

  it.each([
    ['Sugar. May contain nuts, milk', 'trace'],
    ['Sugar (may contain nuts), milk', 'ingredient'],
    ['May contain nuts. Ingredients: milk', 'ingredient'],
    ['Sugar. Free from nuts, milk, soy and egg', 'free-from'],
  ])('in "%s" puts milk in the %s clause', (text, expectedClause) => {
    expect(findIngredient(text, 'milk')?.phrases[0]?.clause).toBe(expectedClause);
  });

  it.each([
    'sugar, salt…',
    'sugar, salt,',
    'sugar, salt and',
    'sugar, chocolate (cocoa, milk',
    'sugar, [illegible], salt',
  ])('reports "%s" as cut off', (text) => {
    expect(parseIngredients(text).isCutOff).toBe(true);
  });

  it('accepts an unbalanced bracket in a list that ends with a full stop', () => {
    expect(parseIngredients('sugar, chocolate (cocoa, milk.').isCutOff).toBe(false);
  });
});
