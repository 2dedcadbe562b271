import type { Translation } from '@companion/contracts/vision';
import type { Scan } from '../history';

export function listSourceRefs({ segments }: Translation): string[] {
  return segments.flatMap((segment) => (segment.kind === 'text' ? [] : [segment.evidence.ref]));
}

/** A history row shows the ref beside the title, so a machine translation gets no ref. */
export function summarizeTranslation({ segments }: Translation): Pick<Scan, 'title' | 'sourceRef'> {
  const verse = segments.find((segment) => segment.kind === 'quran')?.evidence;
  if (verse) return { title: verse.text || verse.arabicText, sourceRef: verse.ref };
  return { title: segments.find((segment) => segment.kind !== 'quran')?.machineTranslation };
}
