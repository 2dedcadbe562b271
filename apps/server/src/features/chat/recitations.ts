import type { RecitationBlock } from '@companion/contracts/chat';
import type { Language, LocalizedText } from '@companion/contracts/language';
import type { SourceText } from '../../grounding/claim';

/** A supplication or a phrase of the prayer, which the model can show by its ID. */
interface Recitation extends Omit<RecitationBlock, 'type' | 'translation'> {
  /** English, with the occasion. The model chooses by it. */
  title: string;
  translation: LocalizedText;
}

const RECITATIONS: Recitation[] = [];

export const RECITATION_TITLES = Object.fromEntries(
  RECITATIONS.map(({ id, title }) => [id, title]),
);

export const RECITATION_SOURCES: SourceText[] = RECITATIONS.map(
  ({ id, title, arabicText, translation, ref }) => ({
    id,
    text: translation.en,
    arabicText,
    notes: [title, `From ${ref}.`],
    isRecitation: true,
  }),
);

export function findRecitationBlock(id: string, language: Language): RecitationBlock | undefined {
  const recitation = RECITATIONS.find((item) => item.id === id);
  if (!recitation) return undefined;
  const { arabicText, transliteration, translation, ref } = recitation;
  return {
    type: 'recitation',
    id,
    arabicText,
    transliteration,
    translation: translation[language],
    ref,
  };
}
