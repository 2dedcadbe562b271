import { drawPage } from './draw-page';
import { SIDE_MARGIN } from './page-geometry';

const OUTLINES = { 7: [1, 2, 'h5v5z'] };
const createWord = (verseId, x) => ({ verseId, x, width: 100, glyphs: [[7, 10, -20]] });
const LINE = {
  kind: 'verses',
  scaleX: 0.5,
  words: [createWord(1, 400), createWord(1, 200), createWord(2, 0)],
};

it('places a glyph at the sum of its word, its offset and its first point', () => {
  expect(drawPage([LINE], OUTLINES)[0].words[0].path).toBe('M411 -18h5v5z');
});

it('gives each verse the compressed extent of its words', () => {
  expect(drawPage([LINE], OUTLINES)[0].segments).toEqual([
    { verseId: 1, left: SIDE_MARGIN + 100, width: 150 },
    { verseId: 2, left: SIDE_MARGIN, width: 50 },
  ]);
});
