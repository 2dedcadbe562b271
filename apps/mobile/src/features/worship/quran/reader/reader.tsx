import { getSurah } from '@companion/scripture/surahs';
import { getVerseId, getVerseKey } from '@companion/scripture/verse-ids';
import { Stack, useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useBookmarks } from '../../../../services/bookmarks';
import { Screen } from '../../../../ui';
import { useKeepScreenAwake } from '../../../../ui/use-keep-screen-awake';
import { ListenSheet, MiniPlayer, usePlayFromVerse, useRecitedPosition } from '../../recitation';
import { MushafView } from '../mushaf/mushaf-view';
import { lookUpVerse } from '../open-reader';
import { useSurahLabels } from '../use-surah-labels';
import { VerseSheet } from '../verse-sheet/verse-sheet';
import { VerseView } from '../verses/verse-view';
import { DisplaySheet } from './display-sheet';
import { GoToVerseSheet } from './go-to-verse-sheet';
import { ReaderToolbar } from './reader-toolbar';
import { useFollowedVerseId } from './use-followed-verse-id';
import { usePositionSaver, type SavePosition } from './use-position-saver';
import { useReaderView } from './use-reader-view';
import { useWordMask } from './use-word-mask';
import type { ReaderViewProps } from './view-props';

interface ReaderProps {
  initialVerseId: number;
  /** A `lookup` highlights its verse and starts with the translation. A `plan` is read without jumps. */
  purpose: 'reading' | 'lookup' | 'plan';
  onSavePosition?: SavePosition;
  footer?: ReactNode;
}

export function Reader({
  initialVerseId,
  purpose,
  onSavePosition,
  footer,
}: ReaderProps): ReactNode {
  const { getName } = useSurahLabels();
  const isFocused = useIsFocused();
  const isLookup = purpose === 'lookup';
  const viewSelection = useReaderView(isLookup ? 'translation' : undefined);
  const recitedPosition = useRecitedPosition();
  const playFromVerse = usePlayFromVerse();
  const [wordMask, setAreWordsHidden] = useWordMask();
  const [verseId, setVerseId] = useFollowedVerseId(initialVerseId, recitedPosition.verseId);
  const [jumpVerseId, setJumpVerseId] = useState(isLookup ? initialVerseId : undefined);
  const [selectedVerseId, setSelectedVerseId] = useState<number>();
  const [openSheet, setOpenSheet] = useState<'goToVerse' | 'display' | 'listen'>();
  const savePosition = usePositionSaver(verseId, onSavePosition);
  const bookmarks = useBookmarks('verse');
  const bookmarkedRefs = useMemo(
    () => new Set(bookmarks?.map(({ targetId }) => targetId)),
    [bookmarks],
  );
  const surah = getSurah(getVerseKey(verseId).surahNumber);

  useKeepScreenAwake();

  function goToVerse(verseNumber: number): void {
    const targetVerseId = getVerseId({ surahNumber: surah.number, verseNumber });
    setOpenSheet(undefined);
    setJumpVerseId(targetVerseId);
    setVerseId(targetVerseId);
  }

  function playVerse(firstVerseId: number): void {
    setSelectedVerseId(undefined);
    setVerseId(firstVerseId);
    playFromVerse(firstVerseId);
  }

  /** Opens another reader where a jump would replace the saved position of a plan or a surah. */
  function showRecitedVerse(recitedVerseId: number): void {
    const isInSurah = getVerseKey(recitedVerseId).surahNumber === surah.number;
    if (isInSurah && purpose !== 'plan') setVerseId(recitedVerseId);
    else if (recitedVerseId !== verseId) lookUpVerse(recitedVerseId);
  }

  const viewProps: ReaderViewProps = {
    verseId,
    onVerseIdChange: setVerseId,
    highlightedVerseId: selectedVerseId ?? recitedPosition.verseId ?? jumpVerseId,
    highlightedWordIndex: selectedVerseId === undefined ? recitedPosition.wordIndex : undefined,
    wordMask,
    bookmarkedRefs,
    onVersePress: setSelectedVerseId,
  };
  const toolbar = (
    <ReaderToolbar
      {...viewSelection}
      onGoToVerse={purpose === 'plan' ? undefined : () => setOpenSheet('goToVerse')}
      onOpenDisplay={() => setOpenSheet('display')}
      onOpenListen={() => setOpenSheet('listen')}
    />
  );
  const screenFooter =
    recitedPosition.verseId === undefined ? (
      footer
    ) : (
      <>
        <MiniPlayer onShowVerse={showRecitedVerse} />
        {footer}
      </>
    );

  return (
    <Screen title={getName(surah)} layout="bare" headerAction={toolbar} footer={screenFooter}>
      <Stack.Screen options={{ headerTitleAlign: 'left', fullScreenGestureEnabled: false }} />
      {viewSelection.view === 'mushaf' ? (
        <MushafView {...viewProps} />
      ) : (
        <VerseView
          key={jumpVerseId}
          {...viewProps}
          hasTranslation={viewSelection.view === 'translation'}
          onSurahComplete={savePosition}
        />
      )}
      {openSheet === 'goToVerse' && (
        <GoToVerseSheet
          surah={surah}
          onSelect={goToVerse}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'display' && (
        <DisplaySheet {...viewSelection} onClose={() => setOpenSheet(undefined)} />
      )}
      {openSheet === 'listen' && (
        <ListenSheet
          initialVerseId={verseId}
          areWordsHidden={wordMask !== undefined}
          onWordsHiddenChange={setAreWordsHidden}
          onPlay={showRecitedVerse}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {/* A modal would stay above the screen that one of its links opens. */}
      {selectedVerseId !== undefined && isFocused && (
        <VerseSheet
          verseId={selectedVerseId}
          onPlay={() => playVerse(selectedVerseId)}
          onClose={() => setSelectedVerseId(undefined)}
        />
      )}
    </Screen>
  );
}
