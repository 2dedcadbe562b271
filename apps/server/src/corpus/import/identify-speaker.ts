import type { HadithEvidence } from '@companion/contracts/evidence';
import type { HadithAttribution } from '@companion/scripture/hadith-grading';
import { normalizeArabic } from '@companion/text/arabic-normalization';

/** The Arabic editions put the Prophet's words, and not the narrators', in quotation marks. */
const PROPHETIC_QUOTATION_PATTERN = /صلي الله عليه وسلم[^"]*"/;
/** The Prophet as the source, the subject or the one observed, as in "from" or "I saw the Prophet". */
const PROPHETIC_REPORT_PATTERN =
  /"|(?:^|\s)[وف]?(?:عن|ان|قال|كان|نهي|نهانا|امر|امرنا|لعن|قضي|رخص|سمعت|رايت|مع) (?:النبي|رسول الله|نبي الله)|رفعه|يبلغ به/;
const PROPHETIC_ACTION_PATTERN =
  /(?:Prophet|Messenger|Apostle)(?: of Allah)?(?: ?\([^()]*\))? (?:said|used to|forbade|\w+ed)\b/;
const ARABIC_MENTION_PATTERN = /صلي الله|النبي|رسول الله|نبي الله|روايه/;
const ENGLISH_MENTION_PATTERN = /prophet|messenger|apostle|ﷺ/i;
/** Such a row continues the previous hadith, whose speaker it does not name. */
const CONTINUATION_PATTERN =
  /hadith|tradition|version|chain|narration|transmit|same|similar|above|mention/i;

/** For a report whose speaker no grader has marked. */
export function identifySpeaker({
  text,
  arabicText,
}: Pick<HadithEvidence, 'text' | 'arabicText'>): HadithAttribution {
  const normalizedText = normalizeArabic(arabicText);
  if (PROPHETIC_QUOTATION_PATTERN.test(normalizedText)) {
    return { speaker: 'prophet', isSpeakerCertain: true };
  }
  if (PROPHETIC_REPORT_PATTERN.test(normalizedText) || PROPHETIC_ACTION_PATTERN.test(text)) {
    return { speaker: 'prophet', isSpeakerCertain: false };
  }
  const mayInvolveProphet =
    ARABIC_MENTION_PATTERN.test(normalizedText) ||
    ENGLISH_MENTION_PATTERN.test(text) ||
    CONTINUATION_PATTERN.test(text);
  return { speaker: 'companionOrSuccessor', isSpeakerCertain: !mayInvolveProphet };
}
