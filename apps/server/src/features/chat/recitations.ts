import type { RecitationBlock } from '@companion/contracts/chat';
import type { Language } from '@companion/contracts/language';
import {
  localizeOccasions,
  localizeSupplication,
  SUPPLICATIONS,
} from '@companion/knowledge-base/supplications/bundled-supplications';
import {
  listEntries,
  type ListedEntry,
  type LocalizedSupplication,
} from '@companion/knowledge-base/supplications/localized-supplication';
import type { SourceText } from '../../grounding/claim';

const ENTRIES = listEntries(localizeOccasions('en'));

/** The supplications and the phrases of the prayer, which the model can show by their ID. */
const RECITATIONS = SUPPLICATIONS.map((supplication) => ({
  ...localizeSupplication(supplication, 'en'),
  entries: ENTRIES.filter((entry) => entry.supplication.id === supplication.id),
})).filter(({ entries }) => entries.length > 0);

/** The app shows a source that is not a ref as it is. */
function formatSource({ ref, citation }: LocalizedSupplication): string {
  return citation ? `${citation.work} ${citation.volume}:${citation.page}` : (ref ?? '');
}

function describeOccasion({ occasion, count, note }: ListedEntry): string {
  return [`Occasion: ${occasion.title}.`, count > 1 && `Said ${count} times.`, note]
    .filter(Boolean)
    .join(' ');
}

/** The model chooses by these. */
export const RECITATION_TITLES = Object.fromEntries(
  RECITATIONS.map(({ id, title, entries }) => [
    id,
    `${title} (${entries.map(({ occasion }) => occasion.id).join(', ')})`,
  ]),
);

export const RECITATION_SOURCES: SourceText[] = RECITATIONS.map((recitation) => ({
  id: recitation.id,
  text: recitation.translation,
  arabicText: recitation.arabicText,
  notes: [
    recitation.title,
    `From ${formatSource(recitation)}.`,
    ...recitation.entries.map(describeOccasion),
  ],
  isRecitation: true,
}));

export function findRecitationBlock(id: string, language: Language): RecitationBlock | undefined {
  const supplication = SUPPLICATIONS.find((item) => item.id === id);
  if (!supplication) return undefined;
  const recitation = localizeSupplication(supplication, language);
  const { arabicText, transliteration, translation } = recitation;
  const ref = formatSource(recitation);
  return { type: 'recitation', id, arabicText, transliteration, translation, ref };
}
