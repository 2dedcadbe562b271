import type { MushafScript } from '@companion/scripture/mushaf-format';
import type { Pagination, QuranStructure } from '@companion/scripture/quran-structure';
import { JuzList, PageList, SajdaList } from 'quran-meta/hafs';
import { hasMushafFiles, listPageWords, readMushafPages } from './mushaf-sources';

/** In the Indo-Pak layout a juz starts a page and has 20 pages, except the first and the last two. */
const INDOPAK_JUZ_PAGES = [1, ...Array.from({ length: 28 }, (_, index) => 22 + index * 20), 586];

function readPageStarts(script: MushafScript, corpusDirectory: string): number[] {
  return readMushafPages(script, corpusDirectory).map((lines, pageIndex) => {
    const [firstWord] = listPageWords(lines);
    if (firstWord?.wordIndex !== 0)
      throw new Error(`Page ${pageIndex + 1} of "${script}" must start with a verse's first word`);
    return firstWord.verseId;
  });
}

function readIndopakPagination(corpusDirectory: string): Pagination | undefined {
  if (!hasMushafFiles('indopak', corpusDirectory)) return undefined;
  const pageStarts = readPageStarts('indopak', corpusDirectory);
  const juzStarts = pageStarts.filter((_, pageIndex) => INDOPAK_JUZ_PAGES.includes(pageIndex + 1));
  return { pageStarts, juzStarts };
}

export function readStructure(corpusDirectory: string): QuranStructure {
  // quran-meta's lists have a sentinel at each end, and its pages are those of an older printing.
  const madani = {
    pageStarts: hasMushafFiles('madani', corpusDirectory)
      ? readPageStarts('madani', corpusDirectory)
      : PageList.slice(1, -1),
    juzStarts: JuzList.slice(1, -1),
  };
  return {
    sajdaVerseIds: [...SajdaList],
    paginations: { madani, indopak: readIndopakPagination(corpusDirectory) },
  };
}
