import { expect, it } from 'vitest';
import { identifySpeaker } from './identify-speaker';

it.each([
  ['quotes the Prophet', 'قال النَّبِيُّ صلى الله عليه وسلم "نص تجريبي"', 'prophet', true],
  ['reports his action', 'كان النبي صلى الله عليه وسلم في نص تجريبي', 'prophet', false],
  ['only mentions him', 'نص تجريبي بعد النبي صلى الله عليه وسلم', 'companionOrSuccessor', false],
  ['never mentions him', 'نص تجريبي', 'companionOrSuccessor', true],
])('attributes a report that %s', (_, arabicText, speaker, isSpeakerCertain) => {
  expect(identifySpeaker({ text: 'Synthetic row', arabicText })).toEqual({
    speaker,
    isSpeakerCertain,
  });
});

it('is uncertain about a row that continues the previous hadith', () => {
  const row = { text: 'This version adds a synthetic word', arabicText: 'نص تجريبي' };

  expect(identifySpeaker(row).isSpeakerCertain).toBe(false);
});
