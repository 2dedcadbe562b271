import { getSurah } from '@companion/scripture/surahs';
import { getVerseId, getVerseKey } from '@companion/scripture/verse-ids';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, StepperRow, Text } from '../../../../ui';
import type { PlaybackRange } from '../playback/cursor';
import { usePlayback } from '../recitation-context';
import { NumberPicker } from './number-picker';

const VERSE_PLAY_COUNTS = [1, 3, 5, 10];
const RANGE_PLAY_COUNTS = [1, 3, 5, Infinity];

interface RepeatFormProps {
  verseId: number;
  onSubmit: (range: PlaybackRange) => void;
}

/** Selects a range within the surah of `verseId`. It starts with the range that is playing there. */
export function RepeatForm({ verseId, onSubmit }: RepeatFormProps): ReactNode {
  const { t } = useTranslation('worship/recitation');
  const { surahNumber } = getVerseKey(verseId);
  const minVerseId = getVerseId({ surahNumber, verseNumber: 1 });
  const maxVerseId = getVerseId({ surahNumber, verseNumber: getSurah(surahNumber).verseCount });
  const playingRange = usePlayback((state) => state?.cursor.range);
  const [range, setRange] = useState(
    playingRange && getVerseKey(playingRange.firstVerseId).surahNumber === surahNumber
      ? playingRange
      : { firstVerseId: verseId, lastVerseId: verseId, versePlayCount: 3, rangePlayCount: 1 },
  );

  function formatCount(count: number): string {
    return count === Infinity ? t('repeat.endless') : t('repeat.times', { count });
  }

  return (
    <>
      <ListGroup>
        <StepperRow
          value={range.firstVerseId}
          min={minVerseId}
          max={maxVerseId}
          decreaseLabel={t('repeat.startEarlier')}
          increaseLabel={t('repeat.startLater')}
          onChange={(firstVerseId) =>
            setRange({
              ...range,
              firstVerseId,
              lastVerseId: Math.max(firstVerseId, range.lastVerseId),
            })
          }
        >
          <Text variant="label">
            {t('repeat.from', { verseNumber: getVerseKey(range.firstVerseId).verseNumber })}
          </Text>
        </StepperRow>
        <StepperRow
          value={range.lastVerseId}
          min={minVerseId}
          max={maxVerseId}
          decreaseLabel={t('repeat.endEarlier')}
          increaseLabel={t('repeat.endLater')}
          onChange={(lastVerseId) =>
            setRange({
              ...range,
              lastVerseId,
              firstVerseId: Math.min(range.firstVerseId, lastVerseId),
            })
          }
        >
          <Text variant="label">
            {t('repeat.to', { verseNumber: getVerseKey(range.lastVerseId).verseNumber })}
          </Text>
        </StepperRow>
        <Button
          variant="plain"
          label={t('repeat.wholeSurah')}
          onPress={() => setRange({ ...range, firstVerseId: minVerseId, lastVerseId: maxVerseId })}
        />
      </ListGroup>
      <NumberPicker
        title={t('repeat.eachVerse')}
        values={VERSE_PLAY_COUNTS}
        selectedValue={range.versePlayCount}
        formatValue={formatCount}
        onSelect={(versePlayCount) => setRange({ ...range, versePlayCount })}
      />
      <NumberPicker
        title={t('repeat.passage')}
        values={RANGE_PLAY_COUNTS}
        selectedValue={range.rangePlayCount}
        formatValue={formatCount}
        onSelect={(rangePlayCount) => setRange({ ...range, rangePlayCount })}
      />
      <Button icon={Repeat} label={t('repeat.start')} onPress={() => onSubmit(range)} />
    </>
  );
}
