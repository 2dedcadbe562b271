import { formatVerseKey } from '@companion/scripture/verse-ids';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type ViewStyle } from 'react-native';
import type { VerseDisplayProps } from '../reader/view-props';
import type { DrawnLine, VerseExtent } from './draw-page';
import { getLineTop, type PageGeometry } from './page-geometry';
import { isHidden } from './page-line';

interface TouchTargetsProps extends Pick<VerseDisplayProps, 'wordMask' | 'onVersePress'> {
  lines: DrawnLine[];
  geometry: PageGeometry;
}

/** Invisible controls above the drawing. A screen reader gets one for each verse, where the verse ends. */
export function TouchTargets({
  lines,
  geometry,
  wordMask,
  onVersePress,
}: TouchTargetsProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { scale, lineHeight } = geometry;

  function getStyle({ left, width }: VerseExtent, lineIndex: number): ViewStyle {
    return {
      position: 'absolute',
      top: getLineTop(geometry, lineIndex, lines.length) * scale,
      left: left * scale,
      width: width * scale,
      height: lineHeight * scale,
    };
  }

  return lines.map((line, lineIndex) => {
    if (line.kind !== 'verses') return null;
    const markers = line.words.filter(({ wordIndex }) => wordIndex === undefined);
    const hiddenWords = line.words.filter((word) => isHidden(word, wordMask));
    return (
      <Fragment key={lineIndex}>
        {line.segments.map((segment) => {
          const endsVerse = markers.some(({ verseId }) => verseId === segment.verseId);
          return (
            <Pressable
              key={segment.verseId}
              role="button"
              aria-label={t('reader.verse', { verse: formatVerseKey(segment.verseId) })}
              aria-hidden={!endsVerse}
              onPress={() => onVersePress(segment.verseId)}
              style={getStyle(segment, lineIndex)}
            />
          );
        })}
        {hiddenWords.map(({ wordIndex = 0, ...word }) => (
          <Pressable
            key={word.left}
            role="button"
            aria-label={t('reader.revealWord')}
            onPress={() => wordMask?.onHiddenWordPress(word.verseId, wordIndex)}
            style={getStyle(word, lineIndex)}
          />
        ))}
      </Fragment>
    );
  });
}
