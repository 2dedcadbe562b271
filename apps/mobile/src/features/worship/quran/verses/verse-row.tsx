import { isSajdaVerse } from '@companion/scripture/quran-structure';
import { formatVerseKey, formatVerseRef } from '@companion/scripture/verse-ids';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge, Icon, Row, StarBadge, Text, TOUCH_TARGET_SIZE, Touchable } from '../../../../ui';
import type { VerseDisplayProps } from '../reader/view-props';
import { TranslationText } from './translation-text';
import type { Verse } from './use-surah-verses';
import { VerseWords } from './verse-words';

export const ARABIC_SCALE = 1.25;

interface VerseRowProps extends VerseDisplayProps {
  verse: Verse;
  textScale: number;
}

export const VerseRow = memo(function VerseRow({
  verse,
  textScale,
  ...display
}: VerseRowProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const isHighlighted = verse.id === display.highlightedVerseId;
  const openActions = (): void => display.onVersePress(verse.id);
  return (
    <View testID={`verse-row-${verse.range.firstVerse}`} style={styles.verse(isHighlighted)}>
      <Touchable
        aria-label={t('reader.verse', { verse: formatVerseKey(verse.id) })}
        onPress={openActions}
        style={styles.header}
      >
        <StarBadge size={36} isSolid={isHighlighted}>
          <Text
            variant="micro"
            color={isHighlighted ? 'onPrimary' : 'primary'}
            maxFontSizeMultiplier={1.2}
          >
            {verse.range.firstVerse}
          </Text>
        </StarBadge>
        <Row fills>
          {isSajdaVerse(verse.id) && <Badge tone="accent" label={t('reader.sajda')} />}
        </Row>
        {display.bookmarkedRefs.has(formatVerseRef(verse.id)) && (
          <Icon icon={Bookmark} size={18} color="accent" isFilled />
        )}
        <Icon icon={Ellipsis} color="textMuted" />
      </Touchable>
      <Text
        language="ar"
        scale={ARABIC_SCALE * textScale}
        suppressHighlighting
        onPress={openActions}
      >
        <VerseWords {...display} verse={verse} />
      </Text>
      {verse.translations.map((translation) => (
        <TranslationText
          key={translation.language}
          range={verse.range}
          translation={translation}
          textScale={textScale}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  verse: (isHighlighted: boolean) => ({
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.xs,
    paddingBottom: theme.spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
    backgroundColor: isHighlighted ? theme.colors.surface : theme.colors.background,
  }),
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
}));
