import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Citation } from '@companion/knowledge-base/citation';
import { normalizeArabic } from '@companion/text/arabic-normalization';
import { MANUAL_IDS, type ManualId } from '@companion/knowledge-base/manuals';

interface ManualPage {
  volume: number;
  page: number;
  /** Normalized for searching. */
  text: string;
  /** As the file has it, with its markup. */
  markdown: string;
}

export type PagesByManual = ReadonlyMap<ManualId, ManualPage[]>;

const HEADER_END_MARKER = '#META#Header#End#';
/** In OpenITI mARkdown this marker ends its page. */
const PAGE_MARKER_PATTERN = /PageV(\d+)P(\d+)/g;

export function normalizeManualText(text: string): string {
  return normalizeArabic(text)
    .replace(/[^\u0621-\u064a]+/g, ' ')
    .trim();
}

/** Some editions repeat a page's marker, so its segments are joined. */
export function parseManualPages(markdown: string): ManualPage[] {
  const body = markdown.split(HEADER_END_MARKER).at(-1) ?? '';
  const pages = new Map<string, ManualPage>();
  let segmentStart = 0;
  for (const match of body.matchAll(PAGE_MARKER_PATTERN)) {
    const volume = Number(match[1]);
    const page = Number(match[2]);
    const key = `${volume}:${page}`;
    const pageMarkdown = `${pages.get(key)?.markdown ?? ''} ${body.slice(segmentStart, match.index)}`;
    pages.set(key, {
      volume,
      page,
      text: normalizeManualText(pageMarkdown),
      markdown: pageMarkdown,
    });
    segmentStart = match.index + match[0].length;
  }
  return [...pages.values()];
}

export function readManualPages(corpusDirectory: string): PagesByManual {
  return new Map(
    MANUAL_IDS.map((manualId) => {
      const filePath = path.join(corpusDirectory, 'fiqh', `${manualId}.txt`);
      return [manualId, parseManualPages(readFileSync(filePath, 'utf8'))];
    }),
  );
}

export function findPagesWithTerms(pages: ManualPage[], searchTerms: string[]): ManualPage[] {
  const normalizedTerms = searchTerms.map(normalizeManualText);
  return pages.filter(({ text }) => normalizedTerms.every((term) => text.includes(term)));
}

export function selectCitedPages(
  pages: ManualPage[],
  { volume, page: firstPage, endPage = firstPage }: Omit<Citation, 'work'>,
): ManualPage[] {
  return pages.filter(
    (page) => page.volume === volume && page.page >= firstPage && page.page <= endPage,
  );
}
