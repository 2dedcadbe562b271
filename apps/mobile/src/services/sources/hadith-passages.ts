import type { HadithEvidence, HadithTranslation } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { elideChain } from '@companion/scripture/hadith-chain';
import { detectScriptLanguage, type TextLanguage } from '../../i18n/languages';

export interface HadithPassage {
  text: string;
  language: TextLanguage;
  label?:
    'summary' | 'variant' | 'modelExplanation' | 'publishedExplanation' | 'english' | 'arabic';
  credit?: string;
}

interface HadithPassages {
  /** What the hadith says, in the user's language where possible. The first is the preview. */
  main: HadithPassage[];
  details: HadithPassage[];
}

/** In characters. The first lines of a longer text rarely reach its point, so a summary leads. */
const MAX_SELF_EXPLANATORY_LENGTH = 300;

export function getPreviewText({ text, language }: HadithPassage): string {
  return language === 'ar' ? text : elideChain(text, language);
}

function mapTranslation({
  text,
  language,
  publisher,
  variantArabicText,
}: HadithTranslation): HadithPassage {
  return { text, language, credit: publisher, label: variantArabicText ? 'variant' : undefined };
}

function listTranslationDetails({
  language,
  publisher,
  variantArabicText = '',
  explanation = '',
}: HadithTranslation): HadithPassage[] {
  return [
    { text: variantArabicText, language: 'ar' },
    { text: explanation, language, label: 'publishedExplanation', credit: publisher },
  ];
}

function isSelfExplanatory(passage: HadithPassage, language: Language): boolean {
  return (
    passage.language === language &&
    passage.label !== 'variant' &&
    getPreviewText(passage).length <= MAX_SELF_EXPLANATORY_LENGTH
  );
}

function listMainPassages({
  text,
  isSummary,
  translation,
  summary,
  explanation,
}: HadithEvidence): HadithPassage[] {
  const bestText: HadithPassage = translation
    ? mapTranslation(translation)
    : { text, language: 'en', label: isSummary ? 'summary' : undefined };

  if (summary && !isSelfExplanatory(bestText, summary.language)) {
    return [{ ...summary, label: 'summary' }, bestText];
  }
  if (explanation && !translation) {
    const language = detectScriptLanguage(explanation, 'en');
    return [{ text: explanation, language, label: 'modelExplanation' }, bestText];
  }
  return [bestText];
}

/** The texts of a hadith in reading order. */
export function listHadithPassages(evidence: HadithEvidence): HadithPassages {
  const { text, arabicText, isSummary, translation } = evidence;
  const details: HadithPassage[] = translation ? listTranslationDetails(translation) : [];
  if (translation && translation.language !== 'en') {
    details.push({ text, language: 'en', label: isSummary ? 'summary' : 'english' });
  }
  details.push({ text: arabicText, language: 'ar', label: 'arabic' });
  return {
    main: listMainPassages(evidence),
    details: details.filter((passage) => passage.text !== ''),
  };
}
