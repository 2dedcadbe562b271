import { useMemo, useState } from 'react';
import type { WordMask } from './view-props';

/** The mask is undefined while words are shown. Hiding them again also hides the revealed ones. */
export function useWordMask(): [WordMask | undefined, (areWordsHidden: boolean) => void] {
  const [revealedWordKeys, setRevealedWordKeys] = useState<ReadonlySet<string>>();
  const wordMask = useMemo<WordMask | undefined>(
    () =>
      revealedWordKeys && {
        isWordHidden: (verseId, wordIndex) => !revealedWordKeys.has(`${verseId}:${wordIndex}`),
        onHiddenWordPress: (verseId, wordIndex) =>
          setRevealedWordKeys((keys) => new Set(keys).add(`${verseId}:${wordIndex}`)),
      },
    [revealedWordKeys],
  );
  return [
    wordMask,
    (areWordsHidden) => setRevealedWordKeys(areWordsHidden ? new Set() : undefined),
  ];
}
