import { LANGUAGES } from '@companion/contracts/language';
import { getTopicMatcher, getTranslations } from '@companion/knowledge-base/bundled-library';
import { findPromptViolation } from '@companion/moderation/image-prompt-rules';
import { detectSelfHarm } from '@companion/moderation/self-harm';
import type { Corpus } from './corpus';
import { getVoiceActivityModel } from './features/calls/voice-activity-model';

const SAMPLE_TEXT = 'What does Surah al-Baqarah 183 say about fasting?';

/** Builds the tables that are built on first use, each of which would block a request's event loop. */
export async function warmUpCaches(corpus: Corpus): Promise<void> {
  for (const language of LANGUAGES) {
    getTopicMatcher(language);
    getTranslations(language);
  }
  findPromptViolation(SAMPLE_TEXT);
  detectSelfHarm(SAMPLE_TEXT);
  await corpus.retrieveCandidates({ queries: [SAMPLE_TEXT], language: 'en' });
  await corpus.checkQuote({ text: SAMPLE_TEXT, language: 'en' });
  await getVoiceActivityModel();
}
