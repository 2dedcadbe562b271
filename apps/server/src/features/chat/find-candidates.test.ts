import { describe, expect, it } from 'vitest';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { CHAT_REQUEST } from '../../../dev/harness/chat-fixtures';
import { readVerseNotes } from './find-candidates';
import { DEFAULT_PLAN } from './prompts/plan-request';

const corpus = { readVerseNotes: async (ref) => [`Note on ${ref}`] };
const candidates = { quran: [getQuranEvidence('quran:2:255', 'en')], hadith: [], topics: [] };

describe('readVerseNotes', () => {
  it.each([
    ['Explain Ayat al-Kursi', false, ['Note on quran:2:255']],
    ['What does that verse mean?', true, ['Note on quran:2:255']],
    ['What do I recite at night?', false, undefined],
  ])(
    'gives "%s" with asksForMeaning %s the notes %j',
    async (question, asksForMeaning, expectedNotes) => {
      const plan = { ...DEFAULT_PLAN, asksForMeaning };

      const notesByRef = await readVerseNotes(
        corpus,
        { ...CHAT_REQUEST, question },
        plan,
        candidates,
      );

      expect(notesByRef.get('quran:2:255')).toEqual(expectedNotes);
    },
  );
});
