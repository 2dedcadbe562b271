import { expect, it } from 'vitest';
import { assessLabel } from './assess-label';

function findRuleId(text: string, name: string) {
  return assessLabel({ text }).ingredients.find((ingredient) => ingredient.name === name)?.ruleId;
}

it.each([
  'Sugar, E471. Vegan.',
  'Sugar, E471, suitable for vegans',
  'Sugar, E471, salt\nSuitable for vegetarians and coeliacs',
  '100% vegan. Ingredients: sugar, E471.',
  'Sugar, E471. This product is certified vegan.',
  'Sucre, E471. Convient aux végétaliens.',
])('clears E471 by the claim in %j', (text) => {
  expect(findRuleId(text, 'E471')).toBe('declared-vegetarian');
});

it.each([
  'Halal certified by JAKIM',
  'Certified halal',
  'Disahkan halal oleh JAKIM',
  'Halal (HMC)',
])('clears meat and gelatin by the claim "%s"', (claim) => {
  expect(assessLabel({ text: `Chicken, gelatin, salt. ${claim}.` }).verdict).toBe('halal');
});

it.each([
  'Sugar, E471. Not suitable for vegans.',
  'Sugar, E471. May not be suitable for vegans.',
  'Sugar, E471. Unsuitable for vegans.',
  'Sugar\nE471\nNot\nsuitable for vegans',
  'Sucre, E471. Ne convient pas aux végétaliens.',
  'Sugar, E471. Suitable for vegans: no.',
  'Sugar, E471. Vegan - no.',
  'Sugar, E471. Not halal certified.',
  'Sugar, E471. Halal or vegan.',
  'Sugar, E471. Halal?',
  'Sugar, E471. Not suitable for coeliacs, vegans.',
  'Sugar, E471. Not suitable for\nvegans.',
  'Sugar, E471. Made in a factory that also makes kosher, halal.',
  'Sugar, E471. سبزی خوروں کے لیے موزوں نہیں',
  'Sugar, E471. নিরামিষভোজীদের জন্য উপযুক্ত নয়',
  'Sugar, E471. Try our vegan range.',
  'Vegan chocolate, E471.',
  'E471, chocolate (suitable for vegans).',
  'Chicken, halal, E471.',
  'Chicken*, E471. *Halal.',
  'Gelatin, E471. Vegan.',
  'Pork, E471. Halal.',
])('keeps the doubt about E471 in %j', (text) => {
  expect(findRuleId(text, 'E471')).toBe('mixed-origin');
});

it.each(['carmine', 'vanilla extract', 'squid', 'wine vinegar', 'zorblax'])(
  'keeps %s doubtful on a certified product',
  (name) => {
    expect(assessLabel({ text: `Sugar, ${name}. Certified halal.` }).verdict).toBe('doubtful');
  },
);
