import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useSettingValue } from '../../../../services/preferences';
import {
  Card,
  Column,
  IconButton,
  Row,
  Spinner,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
} from '../../../../ui';
import { usePlayback, useRecitation } from '../recitation-context';
import { reciterSetting } from '../recitation-settings';
import { useRecitationLabels } from '../use-recitation-labels';
import { moveCursor, type Cursor } from './cursor';
import { PlaybackNotice } from './playback-notice';
import { isRunning } from './recitation-player';

/** Returns "2/5" for the verse's repeats or else the range's, and undefined without repeats. */
function formatRepetition({ range, versePlayNumber, rangePlayNumber }: Cursor): string | undefined {
  if (!range) return undefined;
  if (range.versePlayCount > 1) return `${versePlayNumber}/${range.versePlayCount}`;
  if (range.rangePlayCount === Infinity) return String(rangePlayNumber);
  return range.rangePlayCount > 1 ? `${rangePlayNumber}/${range.rangePlayCount}` : undefined;
}

/** Draws nothing while recitation is stopped. */
export function MiniPlayer({ onShowVerse }: { onShowVerse: (verseId: number) => void }): ReactNode {
  const { t } = useTranslation('worship/recitation');
  const { player } = useRecitation();
  const { getVerseLabel, getReciterName } = useRecitationLabels();
  const reciterId = useSettingValue(reciterSetting);
  const cursor = usePlayback((state) => state?.cursor);
  const status = usePlayback((state) => state?.status);
  if (!cursor) return null;

  const verseLabel = getVerseLabel(cursor.verseId);
  const repetition = formatRepetition(cursor);
  const previousCursor = moveCursor(cursor, -1);
  const nextCursor = moveCursor(cursor, 1);
  const toggleProps = isRunning(status)
    ? { icon: Pause, label: t('player.pause'), onPress: player.pause }
    : { icon: Play, label: t('player.resume'), onPress: player.resume };
  return (
    <Column gap="sm">
      <PlaybackNotice />
      <Card isPadded={false}>
        <Row gap="none" style={styles.bar}>
          <Touchable
            aria-label={t('player.showVerse', { verse: verseLabel })}
            onPress={() => onShowVerse(cursor.verseId)}
            style={styles.titles}
          >
            <Text variant="label" scale={0.9} numberOfLines={2} maxFontSizeMultiplier={1.15}>
              {verseLabel}
            </Text>
            <Text variant="micro" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {repetition ? t('player.repetition', { repetition }) : getReciterName(reciterId)}
            </Text>
          </Touchable>
          {status === 'loading' && <Spinner />}
          <IconButton
            icon={SkipBack}
            label={t('player.previous')}
            isDirectional
            isDisabled={!previousCursor}
            onPress={previousCursor && (() => player.play(previousCursor))}
          />
          <IconButton variant="primary" isFilled {...toggleProps} />
          <IconButton
            icon={SkipForward}
            label={t('player.next')}
            isDirectional
            isDisabled={!nextCursor}
            onPress={nextCursor && (() => player.play(nextCursor))}
          />
          <IconButton icon={X} color="textMuted" label={t('player.stop')} onPress={player.stop} />
        </Row>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { paddingVertical: theme.spacing.xs },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingStart: theme.spacing.md,
  },
}));
