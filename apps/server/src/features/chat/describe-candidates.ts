import type { HadithEvidence, QuranEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { getEnglishText, type Topic } from '@companion/knowledge-base/topic-schema';
import { getHadithNote } from '@companion/scripture/hadith-notes';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import type { Candidates } from '../../corpus';
import type { GroundingContext, SourceText, TopicText } from '../../grounding/claim';
import { RECITATION_SOURCES } from './recitations';

/** True when nothing else would tell the user in `language` what the hadith says. */
export function needsExplanation(
  { translation, summary }: HadithEvidence,
  language: Language,
): boolean {
  return language !== 'en' && !translation && !summary;
}

function describeVerses(
  { ref, arabicText, text, language }: QuranEvidence,
  notes: string[] = [],
): SourceText {
  if (language === 'en') return { id: ref, text, arabicText, notes };
  return { id: ref, text: getQuranEvidence(ref, 'en').text, translation: text, arabicText, notes };
}

function describeSpeaker({ speaker, isSpeakerCertain }: HadithEvidence): string {
  if (!isSpeakerCertain) {
    return 'The speaker is unconfirmed: attribute to the Prophet only what the text itself says that he said or did.';
  }
  return speaker === 'prophet'
    ? "It quotes the Prophet. Its other words are the narrators'."
    : 'These are the words of a companion or a successor, not of the Prophet.';
}

function describeHadith(evidence: HadithEvidence): SourceText {
  const { ref, text, arabicText, grade, isDisputed } = evidence;
  const notes = [
    isDisputed ? `Graded ${grade}, but its grading is disputed.` : `Graded ${grade}.`,
    describeSpeaker(evidence),
  ];
  const note = getHadithNote(ref, 'en');
  if (note) notes.push(`A ruling in it is ${note.status}. ${note.text}`);
  return { id: ref, text, arabicText, notes };
}

function describeTopic(topic: Topic): TopicText {
  const { title, summary, positions } = getEnglishText(topic);
  return { id: topic.id, title, summary, positions };
}

/** The one description of the candidates that the drafting model and the checks both read. */
export function describeCandidates(
  request: GroundingContext['request'],
  { quran, hadith, topics }: Candidates,
  verseNotesByRef = new Map<string, string[]>(),
): GroundingContext {
  return {
    request,
    sources: [
      ...quran.map((evidence) => describeVerses(evidence, verseNotesByRef.get(evidence.ref))),
      ...hadith.map(describeHadith),
      ...RECITATION_SOURCES,
    ],
    topics: topics.map(({ topic }) => describeTopic(topic)),
  };
}
