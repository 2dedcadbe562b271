import { SUBJECTS } from '@companion/knowledge-base/topic-schema';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder } from '../../../services/content';
import { EmptyState, IconButton, ListGroup, ListRow, Screen, SearchField } from '../../../ui';
import { SUBJECT_ICONS } from './subject-icons';
import { TopicGroup } from './topic-list';
import { useCatalog } from './use-catalog';
import { useMatchingTopics } from './use-matching-topics';

function SubjectList(): ReactNode {
  const { t } = useTranslation('ask/topics');
  const catalog = useCatalog();
  if (catalog.status !== 'ready') return <ContentPlaceholder state={catalog} />;
  return (
    <ListGroup>
      {SUBJECTS.map((subject) => (
        <ListRow
          key={subject}
          icon={SUBJECT_ICONS[subject]}
          title={t(`subjects.${subject}`)}
          subtitle={t('topicCount', {
            count: catalog.value.filter((topic) => topic.subject === subject).length,
          })}
          onPress={() => router.push(`/topics/subjects/${subject}`)}
        />
      ))}
    </ListGroup>
  );
}

function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation('ask/topics');
  const topics = useMatchingTopics(query, { isPartial: true });
  if (topics.status !== 'ready') return <ContentPlaceholder state={topics} />;
  if (topics.value.length > 0) return <TopicGroup topics={topics.value} />;
  return (
    <EmptyState icon={SearchX} title={t('noResults.title')} message={t('noResults.message')} />
  );
}

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation('ask/topics');
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  return (
    <Screen
      title={t('title')}
      headerAction={
        <IconButton
          icon={Bookmark}
          label={t('bookmarks.title')}
          onPress={() => router.push('/topics/bookmarks')}
        />
      }
    >
      <SearchField label={t('search')} value={text} onChangeText={setText} />
      {query === '' ? <SubjectList /> : <SearchResults query={query} />}
    </Screen>
  );
}
