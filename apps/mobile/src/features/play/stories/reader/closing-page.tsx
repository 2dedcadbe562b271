import { listStories } from '@companion/stories/catalog';
import type { Story } from '@companion/stories/story-schema';
import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, Column, EmptyState, spacing } from '../../../../ui';
import { StoryRow } from '../story-row';
import { StoryQuiz } from './story-quiz';

interface ClosingPageProps {
  story: Story;
  onReadAgain: () => void;
}

export function ClosingPage({ story, onReadAgain }: ClosingPageProps): ReactNode {
  const { t } = useTranslation('play/stories');
  const [correctCount, setCorrectCount] = useState<number>();
  const stories = listStories();
  const nextStory = stories[stories.indexOf(story) + 1];
  return (
    <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
      {correctCount === undefined ? (
        <Column style={{ flexGrow: 1, padding: spacing.lg }}>
          <StoryQuiz storyId={story.id} onFinish={setCorrectCount} />
        </Column>
      ) : (
        <EmptyState
          icon={BookCheck}
          title={t('closing.score', { correct: correctCount })}
          message={t('closing.message')}
        />
      )}
      <Column gap="sm" style={{ padding: spacing.lg }}>
        {nextStory ? (
          <StoryRow
            story={nextStory}
            caption={t('closing.nextStory')}
            onPress={() => router.replace(`/stories/${nextStory.id}`)}
          />
        ) : (
          <Button label={t('closing.allStories')} onPress={() => router.dismissTo('/stories')} />
        )}
        <Button variant="secondary" label={t('closing.readAgain')} onPress={onReadAgain} />
      </Column>
    </ScrollView>
  );
}
