import { getVerseKey } from '@companion/scripture/verse-ids';
import { router } from 'expo-router';
import Headphones from 'lucide-react-native/icons/headphones';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingValue } from '../../../../services/preferences';
import { Button, Chip, ListGroup, ListRow, Row, Sheet, SwitchRow } from '../../../../ui';
import { DownloadRow } from '../downloads/download-row';
import { createCursor, type Cursor } from '../playback/cursor';
import { useRecitation } from '../recitation-context';
import { reciterSetting } from '../recitation-settings';
import { useRecitationLabels } from '../use-recitation-labels';
import { PlaybackOptions } from './playback-options';
import { RepeatForm } from './repeat-form';

const TABS = [
  { name: 'listen', icon: Headphones },
  { name: 'memorize', icon: Repeat },
] as const;

interface ListenSheetProps {
  /** Read once, so that the controls do not change while recitation moves the reader. */
  initialVerseId: number;
  areWordsHidden: boolean;
  onWordsHiddenChange: (areWordsHidden: boolean) => void;
  onPlay: (verseId: number) => void;
  onClose: () => void;
}

export function ListenSheet({
  initialVerseId,
  areWordsHidden,
  onWordsHiddenChange,
  onPlay,
  onClose,
}: ListenSheetProps): ReactNode {
  const { t } = useTranslation('worship/recitation');
  const { player } = useRecitation();
  const { getVerseLabel } = useRecitationLabels();
  const reciterId = useSettingValue(reciterSetting);
  const [verseId] = useState(initialVerseId);
  const [tabName, setTabName] = useState<(typeof TABS)[number]['name']>('listen');

  function startPlayback(cursor: Cursor): void {
    player.play(cursor);
    onPlay(cursor.verseId);
    onClose();
  }

  function openDownloads(): void {
    onClose();
    router.push('/quran/downloads');
  }

  return (
    <Sheet title={getVerseLabel(verseId)} onClose={onClose}>
      <Row role="radiogroup" gap="sm">
        {TABS.map(({ name, icon }) => (
          <Chip
            key={name}
            icon={icon}
            label={t(`tabs.${name}`)}
            isSelected={name === tabName}
            onPress={() => setTabName(name)}
          />
        ))}
      </Row>
      {tabName === 'listen' ? (
        <>
          <Button
            variant="secondary"
            icon={Play}
            label={t('playFromVerse')}
            onPress={() => startPlayback(createCursor(verseId))}
          />
          <PlaybackOptions />
          <ListGroup>
            <DownloadRow reciterId={reciterId} surahNumber={getVerseKey(verseId).surahNumber} />
            <ListRow title={t('downloads.title')} onPress={openDownloads} />
          </ListGroup>
        </>
      ) : (
        <>
          <ListGroup>
            <SwitchRow
              title={t('hideWords.title')}
              subtitle={t('hideWords.description')}
              isOn={areWordsHidden}
              onChange={onWordsHiddenChange}
            />
          </ListGroup>
          <RepeatForm
            verseId={verseId}
            onSubmit={(range) => startPlayback(createCursor(range.firstVerseId, range))}
          />
        </>
      )}
    </Sheet>
  );
}
