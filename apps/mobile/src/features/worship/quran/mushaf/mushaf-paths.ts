import { PAGES_PER_FILE, type MushafScript } from '@companion/scripture/mushaf-format';

export function getOutlinesPath(script: MushafScript): string {
  return `mushaf/${script}/outlines`;
}

/** The content file that holds a page, and the page's index in it. */
export function locatePage(
  script: MushafScript,
  pageNumber: number,
): { path: string; index: number } {
  const fileIndex = Math.floor((pageNumber - 1) / PAGES_PER_FILE);
  return { path: `mushaf/${script}/${fileIndex}`, index: (pageNumber - 1) % PAGES_PER_FILE };
}
