import type { VerseRange } from '@companion/scripture/source-ref';
import { containsVerse, type VerseKey } from '@companion/scripture/verse-ids';
import { listStories } from '@companion/stories/catalog';
import { router } from 'expo-router';
import BookHeart from 'lucide-react-native/icons/book-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import { useContent } from '../../../../services/content';
import { useIsChildMode } from '../../../../services/parent-gate';
import { ListGroup, ListRow, Section } from '../../../../ui';
import { TopicGroup, useTopicsCitingVerse } from '../../../ask/topics';
import { EntryGroup, useEntriesCitingVerse } from '../../adhkar';

/** Links to the bundled content that cites a verse. */
export function CitingContent(verseKey: VerseKey): ReactNode {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  const rangesByStoryId = useContent<Record<string, VerseRange[]>>('story_verses/ranges').value;
  const stories = listStories().filter(({ id }) =>
    rangesByStoryId?.[id]?.some((range) => containsVerse(range, verseKey)),
  );
  const citingTopics = useTopicsCitingVerse(verseKey.surahNumber, verseKey.verseNumber);
  const topics = useIsChildMode() ? [] : citingTopics;
  const supplicationEntries = useEntriesCitingVerse(verseKey);
  if (topics.length + stories.length + supplicationEntries.length === 0) return null;
  return (
    <Section title={t('verse.citedIn.title')}>
      {stories.length > 0 && (
        <ListGroup>
          {stories.map(({ id, title }) => (
            <ListRow
              key={id}
              role="link"
              icon={BookHeart}
              title={title[language]}
              subtitle={t('verse.citedIn.story')}
              onPress={() => router.push(`/stories/${id}`)}
            />
          ))}
        </ListGroup>
      )}
      {supplicationEntries.length > 0 && <EntryGroup entries={supplicationEntries} />}
      {topics.length > 0 && <TopicGroup topics={topics} />}
    </Section>
  );
}
