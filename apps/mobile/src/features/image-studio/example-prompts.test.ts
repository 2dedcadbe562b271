import { findPromptViolation } from '@companion/moderation/image-prompt-rules';
import bn from './locales/bn.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import ms from './locales/ms.json';
import so from './locales/so.json';
import ur from './locales/ur.json';

const examples = [en, ur, bn, ms, so, fr].flatMap((locale) => Object.values(locale.examples));

it.each(examples)('allows the suggested prompt "%s"', (prompt) => {
  expect(findPromptViolation(prompt)).toBeUndefined();
});
