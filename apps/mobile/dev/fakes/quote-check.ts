import type { QuoteCheck, QuoteCheckRequest } from '@companion/contracts/quote-check';
import { getQuranEvidence } from '@companion/scripture/quran-text';

/** The verse of the sample photo. */
export const FAKE_QUOTED_REF = 'quran:2:153';

/** Matching runs on the server, so this fake finds only one verse, and only verbatim. */
export function checkSampleQuote({ text, language }: QuoteCheckRequest): QuoteCheck {
  const evidence = getQuranEvidence(FAKE_QUOTED_REF, language);
  if (![evidence.arabicText, evidence.text].includes(text)) {
    return { results: [{ status: 'not_found', text }] };
  }
  return { results: [{ status: 'found', text, source: { kind: 'quran', evidence } }] };
}
