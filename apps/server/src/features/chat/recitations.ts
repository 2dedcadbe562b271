import type { RecitationBlock } from '@companion/contracts/chat';
import type { Language, LocalizedText } from '@companion/contracts/language';
import type { SourceText } from '../../grounding/claim';

interface Recitation extends Omit<RecitationBlock, 'type' | 'translation'> {
  title: string;
  translation: LocalizedText;
}

const RECITATIONS: Recitation[] = [];

export const RECITATION_TITLES = Object.fromEntries(
  RECITATIONS.map(({ id, title }) => [id, title]),
);

export const RECITATION_SOURCES: SourceText[] = RECITATIONS.map(
  ({ id, title, arabicText, translation }) => ({
    id,
    text: translation.en,
    arabicText,
    notes: [title],
  }),
);

export function findRecitationBlock(id: string, language: Language): RecitationBlock | undefined {
  const recitation = RECITATIONS.find((item) => item.id === id);
  return (
    recitation && {
      ...recitation,
      type: 'recitation',
      translation: recitation.translation[language],
    }
  );
}
