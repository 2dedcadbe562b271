import type { TranslatedSegment } from '@companion/contracts/vision';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { getSpanAt, type Span } from '@companion/text/spans';
import { ApiError } from '../../http/api-error';
import { findHadithMatches } from './hadith-matches';
import {
  createTranscription,
  findDraftTranslation,
  findUnmatchedSpans,
  type Transcription,
} from './transcription';
import type { VisionJob } from './vision-job';

/** The brackets and verse number that a removed passage leaves at the edges of its neighbours. */
const ORPHANED_PUNCTUATION_PATTERN =
  /^(?:[﴿۝]\p{N}+|[\s﴾﴿«»“”"})۝.,،])+|(?<![\s﴾﴿«»“”"{(])[\s﴾﴿«»“”"{(]+$/gu;

/** Returns the segments in reading order, or none when the photo has no legible text. */
export async function translatePhoto(job: VisionJob): Promise<TranslatedSegment[]> {
  const { corpus, model, jpeg, language, signal } = job;
  const transcription = createTranscription(await model.translateImage(jpeg, language, signal));
  const verseMatches = await corpus.findVerseMatches(transcription.text);
  const hadithMatches = await findHadithMatches(corpus, transcription, verseMatches, language);
  const textSpans = findUnmatchedSpans(transcription, [...verseMatches, ...hadithMatches]);
  const translations = await translateSpans(job, transcription, [...hadithMatches, ...textSpans]);

  const describeSpan = (span: Span): { sourceText: string; machineTranslation: string } => ({
    sourceText: getSourceText(transcription, span),
    machineTranslation: translations.get(span) ?? '',
  });
  const segmentBySpan = new Map<Span, TranslatedSegment>();
  for (const span of textSpans) segmentBySpan.set(span, { kind: 'text', ...describeSpan(span) });
  for (const match of hadithMatches) {
    segmentBySpan.set(match, { kind: 'hadith', evidence: match.evidence, ...describeSpan(match) });
  }
  for (const { start, end, ref, ...details } of verseMatches) {
    const sourceText = transcription.text.slice(start, end);
    const evidence = getQuranEvidence(ref, language);
    segmentBySpan.set({ start, end }, { kind: 'quran', sourceText, evidence, ...details });
  }
  return [...segmentBySpan]
    .sort(([first], [second]) => first.start - second.start)
    .map(([, segment]) => segment);
}

/**
 * The draft translation of a segment that mixes a verse with other words includes the verse, so
 * those other words are translated again on their own.
 */
async function translateSpans(
  { model, language, signal }: VisionJob,
  transcription: Transcription,
  spans: Span[],
): Promise<Map<Span, string | undefined>> {
  const translations = new Map(
    spans.map((span) => [span, findDraftTranslation(transcription, span)]),
  );
  const pendingSpans = spans.filter((span) => translations.get(span) === undefined);
  if (pendingSpans.length === 0) return translations;

  const texts = pendingSpans.map((span) => getSourceText(transcription, span));
  const translatedTexts = await model.translateTexts(texts, language, signal);
  if (translatedTexts.length !== texts.length) {
    const message = `model must return ${texts.length} translations, received ${translatedTexts.length}`;
    throw new ApiError('model_error', message);
  }
  pendingSpans.forEach((span, index) => translations.set(span, translatedTexts[index]));
  return translations;
}

function getSourceText({ text, segments }: Transcription, { start, end }: Span): string {
  const sourceText = text.slice(start, end);
  const segment = getSpanAt(segments, start);
  const isWholeSegment = segment.start === start && segment.end === end;
  return isWholeSegment ? sourceText : sourceText.replace(ORPHANED_PUNCTUATION_PATTERN, '');
}
