import type { VerseRange } from '@companion/scripture/source-ref';
import { getVerseId } from '@companion/scripture/verse-ids';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column } from '../../../../ui';
import { usePlayback, useRecitation } from '../recitation-context';
import { createCursor } from './cursor';
import { PlaybackNotice } from './playback-notice';
import { isRunning } from './recitation-player';

/** Recites `range` once, on a screen without a mini-player, and stops it on unmount. */
export function PassagePlayButton({ range }: { range: VerseRange }): ReactNode {
  const { t } = useTranslation('worship/recitation');
  const { player } = useRecitation();
  const { surahNumber, firstVerse, lastVerse } = range;
  const playbackRange = useMemo(
    () => ({
      firstVerseId: getVerseId({ surahNumber, verseNumber: firstVerse }),
      lastVerseId: getVerseId({ surahNumber, verseNumber: lastVerse }),
      versePlayCount: 1,
      rangePlayCount: 1,
    }),
    [surahNumber, firstVerse, lastVerse],
  );
  const status = usePlayback((state) =>
    state?.cursor.range === playbackRange ? state.status : undefined,
  );

  useEffect(
    () => () => {
      if (player.state$.value?.cursor.range === playbackRange) player.stop();
    },
    [player, playbackRange],
  );

  const playPassage = (): void =>
    player.play(createCursor(playbackRange.firstVerseId, playbackRange));
  const toggleProps = isRunning(status)
    ? { icon: Square, label: t('player.stop'), onPress: player.stop }
    : { icon: Play, label: t('title'), onPress: playPassage };
  return (
    <Column gap="sm">
      <Button variant="secondary" {...toggleProps} />
      {status && <PlaybackNotice />}
    </Column>
  );
}
