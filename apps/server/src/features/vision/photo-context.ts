import { MAX_PHOTO_CONTEXT_LENGTH } from '@companion/contracts/chat';
import type { Corpus } from '../../corpus';
import type { DraftDescription } from '../../models/vision-model';

/** The matched verses come first, where truncation spares them and chat retrieves them by ref. */
export async function formatPhotoContext(corpus: Corpus, draft: DraftDescription): Promise<string> {
  const matches = await corpus.findVerseMatches(
    draft.transcription.slice(0, MAX_PHOTO_CONTEXT_LENGTH),
  );
  const verseNames = matches.map(({ ref }) => ref.replace('quran:', 'Quran '));
  const textByHeading = {
    'Verses in the photo': verseNames.join(', '),
    Description: draft.description,
    'Text in English': draft.englishTranslation,
    'Text as printed': draft.transcription,
  };
  return Object.entries(textByHeading)
    .filter(([, text]) => text.trim() !== '')
    .map(([heading, text]) => `${heading}: ${text.trim()}`)
    .join('\n')
    .slice(0, MAX_PHOTO_CONTEXT_LENGTH);
}
