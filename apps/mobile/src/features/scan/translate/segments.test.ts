import { getQuranEvidence } from '@companion/scripture/quran-text';
import { summarizeTranslation } from './segments';

function createVerse(ref: string) {
  const evidence = getQuranEvidence(ref, 'en');
  const details = { otherRefs: [], isPartial: false, hasDifferentWording: false };
  return { kind: 'quran' as const, sourceText: evidence.arabicText, evidence, ...details };
}

function createText(sourceText: string) {
  return { kind: 'text' as const, sourceText, machineTranslation: sourceText };
}

it.each([
  ['the basmala', createVerse('quran:1:1')],
  ['the basmala and the praise that follows it', createVerse('quran:1:1-2')],
  ['a transliterated basmala', createText('Bismillahir Rahmanir Rahim')],
  ['a date', createText('2027/02/08')],
])('titles a leaflet that opens with %s by its heading', (_, opening) => {
  const summary = summarizeTranslation({ segments: [opening, createText('Eid prayer')] });

  expect(summary).toEqual({ title: 'Eid prayer' });
});

it.each([
  [['quran:1:1', 'quran:2:153'], 'quran:2:153'],
  [['quran:1:1'], 'quran:1:1'],
])('gives the verses %j the ref %s', (refs, expectedRef) => {
  expect(summarizeTranslation({ segments: refs.map(createVerse) }).sourceRef).toBe(expectedRef);
});
