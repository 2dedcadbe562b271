import type { VerseRange } from '@companion/scripture/source-ref';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EnglishFallback } from '../../../../services/sources';
import { Column, Icon, Text, TOUCH_TARGET_SIZE, Touchable } from '../../../../ui';
import type { VerseTranslation } from './use-surah-verses';

interface TranslationTextProps {
  range: VerseRange;
  translation: VerseTranslation;
  textScale?: number;
  startsExpanded?: boolean;
}

/** A verse's translation. Its footnote markers appear together with the footnotes. */
export function TranslationText({
  range,
  translation,
  textScale,
  startsExpanded = false,
}: TranslationTextProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  const { language, text, notes } = translation;
  if (text === '') {
    return (
      <Column gap="xs">
        <Text variant="caption" color="textMuted">
          {t('reader.noTranslation')}
        </Text>
        <EnglishFallback range={range} scale={textScale} />
      </Column>
    );
  }

  const visibleNotes = isExpanded ? notes : undefined;
  return (
    <View>
      <Text language={language} scale={textScale}>
        {visibleNotes?.markedText ?? text}
      </Text>
      {notes && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="caption" weight="medium" color="primary">
            {t('reader.footnotes')}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="primary" />
        </Touchable>
      )}
      {visibleNotes && (
        <View style={styles.footnotes}>
          {visibleNotes.footnotes.split('\n').map((footnote, index) => (
            <Text key={index} language={language} variant="caption" scale={textScale}>
              {footnote}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: theme.spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
  footnotes: {
    gap: theme.spacing.sm,
    padding: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
