import { getDefaultChoice } from './calligraphy-texts';
import { applyDraftChanges, findDraftProblem } from './image-draft';

function typePrompt(prompt) {
  return applyDraftChanges(
    { prompt: '', style: 'calligraphy', choice: getDefaultChoice() },
    { prompt },
  );
}

it.each([
  ['', 'quran:1:1'],
  ['Deep green and gold, with flowers', 'quran:1:1'],
  ['Light blue, with a moon and stars', 'quran:1:1'],
  ['Ayat al-Kursi in gold', 'quran:2:255'],
  ['سنہری آیت الکرسی', 'quran:2:255'],
  ['Surah Rahman verse 13 in blue', 'quran:55:13'],
])('accepts the calligraphy prompt "%s" with %s', (prompt, expectedRef) => {
  const draft = typePrompt(prompt);

  expect(draft.choice.ref).toBe(expectedRef);
  expect(findDraftProblem(draft, false)).toBeUndefined();
});

it.each(['Surah Ikhlas in gold', 'Surah al-Fatiha in gold', 'Quran 94:5-6', 'Quran 2:999'])(
  'charges nothing for "%s", which one verse cannot show',
  (prompt) => {
    expect(findDraftProblem(typePrompt(prompt), false)).toBe('other_verse');
  },
);
