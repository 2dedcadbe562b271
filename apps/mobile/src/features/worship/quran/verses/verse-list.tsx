import type { Language } from '@companion/contracts/language';
import type { Surah } from '@companion/scripture/surahs';
import { getVerseId } from '@companion/scripture/verse-ids';
import { useMemo, useState, type ReactNode } from 'react';
import { Column, spacing, Text } from '../../../../ui';
import { limitHighlight, type ReaderViewProps } from '../reader/view-props';
import { usePagination } from '../use-editions';
import { usePositionLabels } from '../use-position-labels';
import { AnchoredList } from './anchored-list';
import { ArabicParagraph } from './arabic-paragraph';
import { SurahFooter } from './surah-footer';
import { SurahHeader } from './surah-header';
import type { Verse } from './use-surah-verses';
import { VerseRow } from './verse-row';

const VERSE_ROWS = { overscanCount: 5, estimatedRowHeight: 300 };
const PARAGRAPH_ROWS = { overscanCount: 3, estimatedRowHeight: 600 };
/** In characters; about one screen. The reading position is only as exact as a paragraph. */
const PARAGRAPH_LENGTH = 500;

type VerseGroup = [Verse, ...Verse[]];

function groupVerses(verses: Verse[], startsGroup: (verseId: number) => boolean): VerseGroup[] {
  const groups: VerseGroup[] = [];
  for (const verse of verses) {
    const lastGroup = groups.at(-1);
    const length = lastGroup?.reduce((sum, { arabicText }) => sum + arabicText.length, 0) ?? 0;
    if (!lastGroup || length > PARAGRAPH_LENGTH || startsGroup(verse.id)) groups.push([verse]);
    else lastGroup.push(verse);
  }
  return groups;
}

interface VerseListProps extends ReaderViewProps {
  surah: Surah;
  verses: Verse[];
  /** Empty for continuous Arabic. */
  languages: Language[];
  textScale: number;
  onSurahComplete: (nextVerseId: number) => void;
}

export function VerseList({
  surah,
  verses,
  languages,
  textScale,
  verseId,
  onVerseIdChange,
  onSurahComplete,
  ...display
}: VerseListProps): ReactNode {
  const { pageStarts } = usePagination();
  const { getPageLabel } = usePositionLabels();
  const [initialVerseId] = useState(verseId);
  const hasTranslation = languages.length > 0;
  // In continuous Arabic each page starts a paragraph. So does the first verse shown, to be at the top.
  const rows = useMemo(
    () =>
      groupVerses(
        verses,
        (id) => hasTranslation || id === initialVerseId || pageStarts.includes(id),
      ),
    [verses, hasTranslation, initialVerseId, pageStarts],
  );
  const nextSurahVerseId =
    getVerseId({ surahNumber: surah.number, verseNumber: surah.verseCount }) + 1;

  function renderRow(index: number): ReactNode {
    const row = rows[index];
    if (!row) return null;
    const [firstVerse] = row;
    const endVerseId = firstVerse.id + row.length;
    const rowProps = { ...limitHighlight(display, firstVerse.id, endVerseId), textScale };
    return (
      <>
        {index === 0 && <SurahHeader surah={surah} languages={languages} textScale={textScale} />}
        {hasTranslation ? (
          <VerseRow {...rowProps} verse={firstVerse} />
        ) : (
          <ArabicParagraph {...rowProps} verses={row} />
        )}
        {pageStarts.includes(endVerseId) && (
          <Column style={{ paddingVertical: spacing.md }}>
            <Text variant="micro" color="textMuted" isCentered>
              {getPageLabel(endVerseId - 1)}
            </Text>
          </Column>
        )}
        {endVerseId === nextSurahVerseId && (
          <SurahFooter
            surah={surah}
            onComplete={() => onSurahComplete(nextSurahVerseId)}
            onOpenNext={() => onVerseIdChange(nextSurahVerseId)}
          />
        )}
      </>
    );
  }

  return (
    <AnchoredList
      {...(hasTranslation ? VERSE_ROWS : PARAGRAPH_ROWS)}
      rowCount={rows.length}
      currentIndex={rows.findIndex((row) => verseId < row[0].id + row.length)}
      onCurrentIndexChange={(index) => onVerseIdChange(rows[index]?.[0].id ?? verseId)}
      renderRow={renderRow}
    />
  );
}
