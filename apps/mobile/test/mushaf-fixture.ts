import { MUSHAF_SCRIPTS, PAGES_PER_FILE } from '@companion/scripture/mushaf-format';
import { getPageStart, getPagination } from '@companion/scripture/quran-structure';
import { listVerseIds } from '@companion/scripture/verse-ids';
import { fireEvent, screen } from '@testing-library/react-native';
import { getOutlinesPath, locatePage } from '../src/features/worship/quran/mushaf/mushaf-paths';
import { createNodeBundledContent } from './node-bundled-content';

/** One word and the end-of-verse marker, both drawn as a triangle. */
function createLine(verseId) {
  const word = { verseId, width: 1000, glyphs: [[1, 0, 0]] };
  return {
    kind: 'verses',
    scaleX: 1,
    words: [
      { ...word, wordIndex: 0, x: 2000 },
      { ...word, x: 0 },
    ],
  };
}

/** Has the first ten pages of both scripts, with one line for each verse. */
export function createMushafContent(otherFixtures = {}) {
  const fixtures = {};
  for (const script of MUSHAF_SCRIPTS) {
    const getStart = (pageNumber) => getPageStart(getPagination(script), pageNumber);
    fixtures[getOutlinesPath(script)] = { 1: [0, 0, 'h900v-900z'] };
    fixtures[locatePage(script, 1).path] = Array.from({ length: PAGES_PER_FILE }, (_, index) =>
      listVerseIds(getStart(index + 1), getStart(index + 2)).map(createLine),
    );
  }
  return createNodeBundledContent({ ...fixtures, ...otherFixtures });
}

/** Jest has no layout engine, and a page is drawn only in an area of known size. */
export async function layOutMushaf() {
  fireEvent(await screen.findByTestId('mushaf-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}
