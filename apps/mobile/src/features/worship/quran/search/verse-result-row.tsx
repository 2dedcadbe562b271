import { listMatchingWordIndexes } from '@companion/scripture/search-verses';
import { getVerseKey } from '@companion/scripture/verse-ids';
import { splitVerseWords } from '@companion/scripture/verse-words';
import { Fragment, type ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { getVersesPath, useContent } from '../../../../services/content';
import { Text } from '../../../../ui';
import { VerseCard } from '../browse/verse-card';
import type { VerseResult } from './find-verses';

/** A long verse is cut to this many words around its first match. */
const EXCERPT_WORDS = { before: 12, after: 28 };

export function VerseResultRow({ result }: { result: VerseResult }): ReactNode {
  const { colors } = useUnistyles().theme;
  const { verseId, edition, indexedVerse, query } = result;
  const { surahNumber, verseNumber } = getVerseKey(verseId);
  const text =
    useContent<string[]>(getVersesPath(edition, surahNumber)).value?.[verseNumber - 1] ?? '';
  const words = edition === 'uthmani' ? splitVerseWords(text) : text.split(' ');
  const matchIndexes = listMatchingWordIndexes(indexedVerse, query);
  const [firstMatchIndex = 0] = matchIndexes;
  const startIndex = Math.max(0, firstMatchIndex - EXCERPT_WORDS.before);
  const endIndex = firstMatchIndex + EXCERPT_WORDS.after;
  return (
    <VerseCard verseId={verseId}>
      <Text language={edition === 'uthmani' ? 'ar' : edition}>
        {startIndex > 0 && '… '}
        {words.slice(startIndex, endIndex).map((word, offset) => (
          <Fragment key={offset}>
            {matchIndexes.includes(startIndex + offset) ? (
              <Span style={{ color: colors.warning, backgroundColor: colors.warningSoft }}>
                {word}
              </Span>
            ) : (
              word
            )}{' '}
          </Fragment>
        ))}
        {endIndex < words.length && '…'}
      </Text>
    </VerseCard>
  );
}
