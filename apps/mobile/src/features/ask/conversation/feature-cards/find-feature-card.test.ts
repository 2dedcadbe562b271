import { localizeOccasions } from '@companion/knowledge-base/supplications/bundled-supplications';
import { createSupplicationSearch } from '@companion/knowledge-base/supplications/search-supplications';
import { findFeatureCard } from './find-feature-card';

const { matchSubject } = createSupplicationSearch(localizeOccasions('en'), 'en');

it.each([
  ['dua for travel', { kind: 'supplication', role: 'answer' }],
  ['What do I say before eating?', { kind: 'supplication', role: 'answer' }],
  ['Is dua after prayer allowed?', { kind: 'supplication', role: 'offer' }],
  ['How do I make wudu?', { kind: 'guide', selection: 'wudu' }],
  ['how to pray', { kind: 'guide', selection: 'daily' }],
])('gives "%s" the card %j', (text, expectedCard) => {
  expect(findFeatureCard({ text }, matchSubject)).toMatchObject(expectedCard);
});

it.each([
  ['Is E471 halal?', 'doubtful', 'fallback'],
  ['E330 halal?', 'halal', 'fallback'],
  ['Le saindoux est-il halal ?', 'haram', 'fallback'],
  ['Is citric acid halal?', 'halal', 'offer'],
])('gives "%s" the status %s in the role %s', (text, status, role) => {
  expect(findFeatureCard({ text }, matchSubject)).toMatchObject({
    kind: 'ingredient',
    role,
    ingredient: { status },
  });
});

it.each([
  'Is dating haram?',
  'Are dates haram?',
  'Is donating blood halal?',
  'Are stocks halal?',
  'What is halal?',
  'is dua after salah bidah',
])('has no card for "%s"', (text) => {
  expect(findFeatureCard({ text }, matchSubject)).toBeUndefined();
});

it.each([
  ['How much zakat do I owe on £8,000?', 'zakat'],
  ['My father left a wife and 2 sons. Who inherits?', 'inheritance'],
])('offers a calculator for "%s"', (text, kind) => {
  expect(findFeatureCard({ text }, matchSubject)).toEqual({ kind, role: 'offer' });
});

it('has no card for a question with a photo', () => {
  const photo = { path: 'label.jpg', width: 1, height: 1 };

  expect(findFeatureCard({ text: 'Is E471 halal?', photo }, matchSubject)).toBeUndefined();
});
