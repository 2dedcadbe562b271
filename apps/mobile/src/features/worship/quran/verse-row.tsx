import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { useDependencies } from '../../../ports/dependencies';
import { IconButton, Row, StarBadge, Text, useCopyText, useFailureToast } from '../../../ui';
import { formatVerse, type Verse } from './verses';

export const ARABIC_SCALE = 1.3;

interface VerseRowProps {
  verse: Verse;
  textScale: number;
  isHighlighted: boolean;
}

export function VerseRow({ verse, textScale, isHighlighted }: VerseRowProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  const { sharing } = useDependencies();
  const copyText = useCopyText();
  const showFailure = useFailureToast();
  const verseText = formatVerse(verse, language);
  return (
    <View style={styles.verse(isHighlighted)}>
      <Row justify="space-between">
        <StarBadge size={38} tone={isHighlighted ? 'accent' : 'primary'}>
          <Text
            variant="micro"
            color={isHighlighted ? 'accent' : 'primary'}
            maxFontSizeMultiplier={1.2}
          >
            {verse.number.toLocaleString(language)}
          </Text>
        </StarBadge>
        <Row gap="none">
          <IconButton
            icon={Copy}
            color="textMuted"
            label={t('reader.copy', { verse: verse.number })}
            onPress={() => copyText(verseText)}
          />
          <IconButton
            icon={Share2}
            color="textMuted"
            label={t('reader.share', { verse: verse.number })}
            onPress={() => void sharing.shareText(verseText).catch(showFailure)}
          />
        </Row>
      </Row>
      <Text language="ar" scale={ARABIC_SCALE * textScale}>
        {verse.arabicText}
      </Text>
      {verse.translation === '' ? (
        <Text variant="caption" color="textMuted">
          {t('reader.noTranslation')}
        </Text>
      ) : (
        <Text scale={textScale}>{verse.translation}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  verse: (isHighlighted: boolean) => ({
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.xl,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
    backgroundColor: isHighlighted ? theme.colors.surface : theme.colors.background,
  }),
}));
