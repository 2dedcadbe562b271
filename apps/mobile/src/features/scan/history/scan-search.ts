import { createWordSearch } from '@companion/text/word-search';
import type { Scan } from './collections';

function getSearchableText(scan: Scan): string {
  const note = scan.kind === 'halal' ? scan.details.manufacturerAnswer : scan.resultText;
  // A 12-digit barcode is stored with a leading zero that the pack does not show.
  return [scan.title, scan.barcode, scan.barcode?.replace(/^0/, ''), scan.sourceText, note].join(
    ' ',
  );
}

export function createScanSearch(scans: Scan[]): (query: string) => Scan[] {
  return createWordSearch(scans, getSearchableText);
}
