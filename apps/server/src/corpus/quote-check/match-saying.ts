import { setImmediate } from 'node:timers/promises';
import { LANGUAGES } from '@companion/contracts/language';
import { getTranslations, listTopics } from '@companion/knowledge-base/bundled-library';
import { alignWords } from './align-words';
import { splitQuotationWords } from './words';

interface SayingMatch {
  topicId: string;
  similarity: number;
}

/** An estimate, checked to keep "Cleanliness is part of faith" from the saying about the homeland. */
const MIN_SIMILARITY = 0.75;

/** Finds the popular saying of which `text` is a part, or which `text` contains. */
export async function matchSaying(text: string): Promise<SayingMatch | undefined> {
  const quotedWords = splitQuotationWords(text);
  const matches: SayingMatch[] = [];
  for (const { id, questions } of listTopics().filter(({ subject }) => subject === 'sayings')) {
    await setImmediate();
    const translations = LANGUAGES.flatMap(
      (language) => getTranslations(language)[id]?.questions ?? [],
    );
    for (const sayingWords of [...questions, ...translations].map(splitQuotationWords)) {
      const alignment =
        alignWords(quotedWords, sayingWords, MIN_SIMILARITY) ??
        alignWords(sayingWords, quotedWords, MIN_SIMILARITY);
      if (alignment) matches.push({ topicId: id, similarity: alignment.similarity });
    }
  }
  return matches.sort((first, second) => second.similarity - first.similarity)[0];
}
