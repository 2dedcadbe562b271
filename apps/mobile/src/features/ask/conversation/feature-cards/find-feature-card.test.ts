import { findFeatureCard } from './find-feature-card';

it.each([
  ['Is E471 halal?', 'doubtful', 'fallback'],
  ['E330 halal?', 'halal', 'fallback'],
  ['Le saindoux est-il halal ?', 'haram', 'fallback'],
  ['Is citric acid halal?', 'halal', 'offer'],
])('gives "%s" the status %s in the role %s', (text, status, role) => {
  expect(findFeatureCard({ text })).toMatchObject({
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
])('has no card for "%s"', (text) => {
  expect(findFeatureCard({ text })).toBeUndefined();
});

it('has no card for a question with a photo', () => {
  const photo = { path: 'label.jpg', width: 1, height: 1 };

  expect(findFeatureCard({ text: 'Is E471 halal?', photo })).toBeUndefined();
});
