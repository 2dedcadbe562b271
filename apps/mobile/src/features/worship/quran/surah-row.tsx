import type { Surah } from '@companion/scripture/surahs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { Column, Icon, StarBadge, Text, Touchable } from '../../../ui';
import { useSurahLabels } from './use-surah-labels';

/** In a narrower window, at the default font size, a second name makes the first one wrap. */
const MIN_WIDTH_FOR_ARABIC_NAME = 360;

interface SurahRowProps {
  surah: Surah;
  isCompleted: boolean;
  onCompletedChange: (isCompleted: boolean) => void;
  onRead: () => void;
}

export function SurahRow({
  surah,
  isCompleted,
  onCompletedChange,
  onRead,
}: SurahRowProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  const { getName, getDetails } = useSurahLabels();
  const name = getName(surah);
  const { width, fontScale } = useWindowDimensions();
  const showsArabicName =
    name !== surah.arabicName && width / fontScale >= MIN_WIDTH_FOR_ARABIC_NAME;
  const nameColor = isCompleted ? 'success' : 'text';
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={isCompleted}
        accessibilityActions={[{ name: 'longpress', label: t('markIncomplete') }]}
        onAccessibilityAction={() => onCompletedChange(false)}
        onPress={() => onCompletedChange(true)}
        onLongPress={() => onCompletedChange(false)}
        style={styles.surah(isCompleted)}
      >
        <StarBadge size={40} tone={isCompleted ? 'success' : 'neutral'}>
          {isCompleted ? (
            <Icon icon={CircleCheck} size={28} color="success" />
          ) : (
            <Text variant="micro" maxFontSizeMultiplier={1.2}>
              {surah.number.toLocaleString(language)}
            </Text>
          )}
        </StarBadge>
        <Column gap="none" fills>
          <Text variant="label" color={nameColor}>
            {name}
          </Text>
          <Text variant="micro" weight="regular" color="textMuted">
            {isCompleted ? t('completed') : getDetails(surah)}
          </Text>
        </Column>
        {showsArabicName && (
          <Text language="ar" scale={0.95} color={nameColor} maxFontSizeMultiplier={1.2}>
            {surah.arabicName}
          </Text>
        )}
      </Touchable>
      <Touchable aria-label={t('readSurah', { name })} onPress={onRead} style={styles.readButton}>
        <Icon icon={BookOpen} size={20} color="primary" />
        <Text variant="micro" color="primary">
          {t('read')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    marginBottom: theme.spacing.sm,
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
    overflow: 'hidden',
  },
  surah: (isCompleted: boolean) => ({
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    backgroundColor: isCompleted ? theme.colors.successSoft : theme.colors.surface,
  }),
  readButton: {
    minWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderStartWidth: 1,
    borderColor: theme.colors.border,
  },
}));
