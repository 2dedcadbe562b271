import { searchSurahs } from '@companion/scripture/search-surahs';
import { SURAH_COUNT } from '@companion/scripture/surahs';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import {
  Column,
  EmptyState,
  HeroPanel,
  ProgressBar,
  Screen,
  spacing,
  Text,
  TextField,
} from '../../../ui';
import { formatProgress } from './format-progress';
import { SurahRow } from './surah-row';
import { useSurahProgress } from './use-surah-progress';

const MAX_QUERY_LENGTH = 60;

function ProgressHeader({ completedCount }: { completedCount: number }): ReactNode {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  return (
    <View style={styles.header}>
      <HeroPanel>
        <Column gap="none">
          <Text variant="display" color="onHero">
            {formatProgress(completedCount, language)}
          </Text>
          <Text color="onHeroMuted">
            {t('progress.count', { completed: completedCount, total: SURAH_COUNT })}
          </Text>
        </Column>
      </HeroPanel>
      <ProgressBar
        label={t('progress.label')}
        fraction={completedCount / SURAH_COUNT}
        color="success"
      />
      <Text variant="caption" color="textMuted" isCentered>
        {t('progress.hint')}
      </Text>
    </View>
  );
}

export function SurahListScreen(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const [query, setQuery] = useState('');
  const { completedNumbers, setCompleted } = useSurahProgress();
  const { surahs, verseNumber } = searchSurahs(query);

  function openReader(surahNumber: number): void {
    router.push(`/quran/${surahNumber}${verseNumber ? `?verse=${verseNumber}` : ''}`);
  }

  return (
    <Screen title={t('title')} layout="bare">
      <View style={styles.searchField}>
        <TextField
          label={t('search.label')}
          placeholder={t('search.label')}
          isLabelHidden
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <FlashList
        data={surahs}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => (
          <SurahRow
            surah={item}
            isCompleted={completedNumbers.has(item.number)}
            onCompletedChange={(isCompleted) => setCompleted(item.number, isCompleted)}
            onRead={() => openReader(item.number)}
          />
        )}
        ListHeaderComponent={
          query === '' ? <ProgressHeader completedCount={completedNumbers.size} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        }
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md, marginBottom: theme.spacing.md },
  searchField: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
}));
