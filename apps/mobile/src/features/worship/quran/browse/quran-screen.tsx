import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, SearchField, spacing } from '../../../../ui';
import { RecitationBar } from '../recitation-bar';
import { SearchResults } from '../search/search-results';
import { BookmarksTab } from './bookmarks-tab';
import { ProgressTab } from './progress-tab';
import { ReadTab } from './read-tab';
import { TAB_NAMES, TabBar } from './tab-bar';

/** Long enough for a pasted line of a verse with its vowel signs. */
const MAX_QUERY_LENGTH = 300;

const TABS = { read: ReadTab, bookmarks: BookmarksTab, progress: ProgressTab };

export function QuranScreen(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const params = useLocalSearchParams();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const tabName = TAB_NAMES.find((name) => name === params.tab) ?? 'read';
  const Tab = TABS[tabName];
  return (
    <Screen title={t('title')} layout="bare">
      <View style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
        <SearchField
          label={t('search.label')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
        />
      </View>
      {deferredQuery === '' ? (
        <>
          <TabBar selectedName={tabName} onSelect={(tab) => router.setParams({ tab })} />
          <Tab />
        </>
      ) : (
        <SearchResults query={deferredQuery} />
      )}
      <RecitationBar />
    </Screen>
  );
}
