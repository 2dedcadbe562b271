import { SUBJECTS } from '../../../apps/server/src/corpus/search/subject-index';
import type { ContentCheck } from '../content-check';
import { verifyRefs } from '../verify-refs';

/** A subject only ranks hadith that the corpus files supply, so its hadith need no summary. */
export const verifyContent: ContentCheck = (context) =>
  verifyRefs(context, SUBJECTS, { hadithSummary: 'none' });
