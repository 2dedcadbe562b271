import { SURAH_COUNT, type Surah } from '@companion/scripture/surahs';
import { FlashList, type ViewToken } from '@shopify/flash-list';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { useSetting, useSettingValue } from '../../../services/preferences';
import { IconButton, Row, Screen } from '../../../ui';
import { GoToVerseSheet } from './go-to-verse-sheet';
import { readingPositionSetting, textSizeSetting } from './reader-settings';
import { SurahFooter } from './surah-footer';
import { SurahHeader } from './surah-header';
import { TextSizeSheet } from './text-size-sheet';
import { useSurahLabels } from './use-surah-labels';
import { VerseRow } from './verse-row';
import { listVerses, type Verse } from './verses';

/** A verse counts as read once the user has scrolled to it and paused. */
const VIEWABILITY_CONFIG = {
  waitForInteraction: true,
  minimumViewTime: 400,
  viewAreaCoveragePercentThreshold: 15,
};

interface SurahReaderProps {
  surah: Surah;
  /** The verse that a link points to. Looking at it does not move the saved reading position. */
  linkedVerse: number | undefined;
}

export function SurahReader({ surah, linkedVerse }: SurahReaderProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  const { getName } = useSurahLabels();
  const textScale = useSettingValue(textSizeSetting) / 100;
  const [position, savePosition] = useSetting(readingPositionSetting);
  const savedVerse = position?.surahNumber === surah.number ? position.verseNumber : 1;
  const [initialVerse, setInitialVerse] = useState(linkedVerse ?? savedVerse);
  const [jumpCount, setJumpCount] = useState(0);
  const [highlightedVerse, setHighlightedVerse] = useState(linkedVerse);
  const [openSheet, setOpenSheet] = useState<'goToVerse' | 'textSize'>();
  const verses = useMemo(() => listVerses(surah, language), [surah, language]);

  useEffect(() => {
    if (linkedVerse === undefined)
      savePosition({ surahNumber: surah.number, verseNumber: initialVerse });
  }, [linkedVerse, savePosition, surah, initialVerse]);

  function saveFirstVisibleVerse({ viewableItems }: { viewableItems: ViewToken<Verse>[] }): void {
    const verse = viewableItems[0]?.item;
    if (verse) savePosition({ surahNumber: surah.number, verseNumber: verse.number });
  }

  function goToVerse(verseNumber: number): void {
    setOpenSheet(undefined);
    setHighlightedVerse(verseNumber);
    savePosition({ surahNumber: surah.number, verseNumber });
    // Remounts the list, because `scrollToIndex` can miss a distant row of unmeasured height.
    setInitialVerse(verseNumber);
    setJumpCount(jumpCount + 1);
  }

  function advanceToNextSurah(): void {
    savePosition({ surahNumber: (surah.number % SURAH_COUNT) + 1, verseNumber: 1 });
  }

  const headerAction = (
    <Row gap="none">
      <IconButton
        icon={ListOrdered}
        label={t('reader.goToVerse')}
        onPress={() => setOpenSheet('goToVerse')}
      />
      <IconButton
        icon={ALargeSmall}
        label={t('reader.textSize')}
        onPress={() => setOpenSheet('textSize')}
      />
    </Row>
  );

  return (
    <Screen title={getName(surah)} layout="bare" headerAction={headerAction}>
      <FlashList
        key={jumpCount}
        testID="verse-list"
        data={verses}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => (
          <VerseRow
            verse={item}
            textScale={textScale}
            isHighlighted={item.number === highlightedVerse}
          />
        )}
        // Scrolling to index 0 would hide the header and its basmala.
        initialScrollIndex={initialVerse > 1 ? initialVerse - 1 : undefined}
        ListHeaderComponent={<SurahHeader surah={surah} textScale={textScale} />}
        ListFooterComponent={<SurahFooter surah={surah} onComplete={advanceToNextSurah} />}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={saveFirstVisibleVerse}
      />
      {openSheet === 'goToVerse' && (
        <GoToVerseSheet
          surah={surah}
          onSelect={goToVerse}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'textSize' && <TextSizeSheet onClose={() => setOpenSheet(undefined)} />}
    </Screen>
  );
}
