import type { Sources } from '@companion/contracts/chat';

export function listSourceRefs({ quran, hadith }: Sources): string[] {
  return [...quran, ...hadith].map(({ ref }) => ref);
}
