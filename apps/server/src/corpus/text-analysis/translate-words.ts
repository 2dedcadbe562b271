import type { Language } from '@companion/contracts/language';
import { createReplacer, type WordReplacer } from '@companion/text/glossary';
import { GLOSSARIES } from './glossary';

/**
 * Translates words of `language` into the English words that the search uses. The translator caches
 * the words that it has seen, so create one per batch: a shared one would retain users' words.
 */
export function createWordTranslator(language: Language): WordReplacer {
  const replaceSynonyms = createReplacer([
    GLOSSARIES.en.entriesByFirstPattern,
    GLOSSARIES.romanized.entriesByFirstPattern,
  ]);
  if (language === 'en') return replaceSynonyms;

  const glossary = GLOSSARIES[language];
  const translateToEnglish = createReplacer([glossary.entriesByFirstPattern], glossary.stopWords);
  return (words) => replaceSynonyms(translateToEnglish(words));
}
