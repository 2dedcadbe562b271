import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookmarks } from '../../../services/bookmarks';
import { ContentPlaceholder } from '../../../services/content';
import { EmptyState, Screen } from '../../../ui';
import { TopicList } from './topic-list';
import { selectTopics, useCatalog } from './use-catalog';

export function TopicBookmarksScreen(): ReactNode {
  const { t } = useTranslation('ask/topics');
  const catalog = useCatalog();
  const topicIds = useBookmarks('topic')?.map(({ targetId }) => targetId);
  const topics = catalog.value && topicIds && selectTopics(catalog.value, topicIds);
  return (
    <Screen title={t('bookmarks.title')} layout="bare">
      {!topics && <ContentPlaceholder state={catalog} />}
      {topics?.length === 0 && (
        <EmptyState
          icon={Bookmark}
          title={t('bookmarks.emptyTitle')}
          message={t('bookmarks.emptyMessage')}
        />
      )}
      {topics && topics.length > 0 && <TopicList topics={topics} />}
    </Screen>
  );
}
