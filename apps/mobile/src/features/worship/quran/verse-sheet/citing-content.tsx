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
  if (topics.length + stories.length === 0) return null;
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
      {topics.length > 0 && <TopicGroup topics={topics} />}
    </Section>
  );
}
