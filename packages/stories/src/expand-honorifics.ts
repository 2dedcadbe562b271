import type { Language, LocalizedText } from '@companion/contracts/language';

const BLESSING_LIGATURE_PATTERN = /\s*ﷺ/g;
const SPOKEN_BLESSINGS: LocalizedText = {
  en: '(peace and blessings be upon him)',
  ur: 'صلی اللہ علیہ وسلم',
  bn: 'সাল্লাল্লাহু আলাইহি ওয়া সাল্লাম',
  ms: 'sallallahu alaihi wasallam',
  so: '(sallallaahu calayhi wa sallam)',
  fr: '(paix et bénédictions sur lui)',
};

/** Writes out the ligature ﷺ and the Bengali abbreviation, which a speech model skips or spells. */
export function expandHonorifics(text: string, language: Language): string {
  return text
    .replace(BLESSING_LIGATURE_PATTERN, ` ${SPOKEN_BLESSINGS[language]}`)
    .replaceAll('(আ.)', 'আলাইহিস সালাম');
}
