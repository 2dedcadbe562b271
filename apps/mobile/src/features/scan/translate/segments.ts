import type { TranslatedSegment, Translation } from '@companion/contracts/vision';
import type { Scan } from '../history';

/** The basmala and the praise that follows it, with which most leaflets open. */
const OPENING_REFS = ['quran:1:1', 'quran:1:2', 'quran:1:1-2'];
const TRANSLATED_BASMALA_PATTERN =
  /^(?:bismill|in the name of (?:allah|god)|au nom d.(?:allah| dieu)|dengan nama allah|বিসমিল্লাহ)/i;

export function listSourceRefs({ segments }: Translation): string[] {
  return segments.flatMap((segment) => (segment.kind === 'text' ? [] : [segment.evidence.ref]));
}

function isDistinctive(segment: TranslatedSegment): boolean {
  if (segment.kind === 'quran') return !OPENING_REFS.includes(segment.evidence.ref);
  return /\p{L}/u.test(segment.sourceText) && !TRANSLATED_BASMALA_PATTERN.test(segment.sourceText);
}

/** A history row shows the ref beside the title, so a machine translation gets no ref. */
export function summarizeTranslation(translation: Translation): Pick<Scan, 'title' | 'sourceRef'> {
  const distinctiveSegments = translation.segments.filter(isDistinctive);
  const segments = distinctiveSegments.length > 0 ? distinctiveSegments : translation.segments;
  const verse = segments.find((segment) => segment.kind === 'quran')?.evidence;
  if (verse) return { title: verse.text || verse.arabicText, sourceRef: verse.ref };
  return { title: segments.find((segment) => segment.kind !== 'quran')?.machineTranslation };
}
