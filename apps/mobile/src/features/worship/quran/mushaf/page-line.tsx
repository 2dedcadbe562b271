import { isSajdaVerse } from '@companion/scripture/quran-structure';
import { formatVerseRef } from '@companion/scripture/verse-ids';
import { memo, type ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { createStarPath } from '../../../../ui';
import type { VerseDisplayProps, WordMask } from '../reader/view-props';
import type { DrawnLine, DrawnVerseLine, DrawnWord, VerseExtent } from './draw-page';
import { BASELINE_OFFSET, SIDE_MARGIN } from './page-geometry';
import { SurahFrame } from './surah-frame';

const SAJDA_MARK_PATH = createStarPath(SIDE_MARGIN / 2, 0, 240);
const HIGHLIGHT_HEIGHT = 1720;
const HIDDEN_WORD_HEIGHT = 900;

const WordPath = memo(Path);

export function isHidden({ verseId, wordIndex }: DrawnWord, wordMask?: WordMask): boolean {
  return wordIndex !== undefined && wordMask?.isWordHidden(verseId, wordIndex) === true;
}

function Band({
  extent,
  height,
  fill,
}: {
  extent: VerseExtent;
  height: number;
  fill: string;
}): ReactNode {
  return (
    <Rect
      x={extent.left}
      y={-height / 2}
      width={extent.width}
      height={height}
      rx={220}
      fill={fill}
    />
  );
}

function VerseLine({ line, ...display }: VerseDisplayProps & { line: DrawnVerseLine }): ReactNode {
  const { colors } = useUnistyles().theme;
  const { highlightedVerseId, highlightedWordIndex, wordMask, bookmarkedRefs } = display;
  const highlightedSegment = line.segments.find(({ verseId }) => verseId === highlightedVerseId);
  const endsSajdaVerse = line.words.some(
    ({ verseId, wordIndex }) => wordIndex === undefined && isSajdaVerse(verseId),
  );

  function getWordColor({ verseId, wordIndex }: DrawnWord): string {
    if (wordIndex === undefined)
      return bookmarkedRefs.has(formatVerseRef(verseId)) ? colors.accent : colors.primary;
    const isHighlighted = verseId === highlightedVerseId && wordIndex === highlightedWordIndex;
    return isHighlighted ? colors.accent : colors.text;
  }

  return (
    <>
      {highlightedSegment && (
        <Band extent={highlightedSegment} height={HIGHLIGHT_HEIGHT} fill={colors.primarySoft} />
      )}
      {line.words
        .filter((word) => isHidden(word, wordMask))
        .map((word) => (
          <Band key={word.left} extent={word} height={HIDDEN_WORD_HEIGHT} fill={colors.border} />
        ))}
      <G transform={`translate(${SIDE_MARGIN} ${BASELINE_OFFSET}) scale(${line.scaleX} 1)`}>
        {line.words
          .filter((word) => !isHidden(word, wordMask))
          .map((word) => (
            <WordPath key={word.left} d={word.path} fill={getWordColor(word)} />
          ))}
      </G>
      {endsSajdaVerse && <Path d={SAJDA_MARK_PATH} fill={colors.accent} />}
    </>
  );
}

/** One line of a page, centred vertically on y = 0. */
export function PageLine({ line, ...display }: VerseDisplayProps & { line: DrawnLine }): ReactNode {
  const { colors } = useUnistyles().theme;
  if (line.kind === 'verses') return <VerseLine {...display} line={line} />;
  if (line.kind === 'title') return <SurahFrame titlePath={line.path} />;
  return (
    <Path
      d={line.path}
      transform={`translate(${SIDE_MARGIN} ${BASELINE_OFFSET})`}
      fill={colors.text}
    />
  );
}
