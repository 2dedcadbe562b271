import { listStories } from '@companion/stories/catalog';
import type { Story } from '@companion/stories/story-schema';
import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useLanguage } from '../../../../i18n/language-context';
import { Button, EmptyState } from '../../../../ui';
import { StoryRow } from '../story-row';

interface ClosingPageProps {
  story: Story;
  onReadAgain: () => void;
}

export function ClosingPage({ story, onReadAgain }: ClosingPageProps): ReactNode {
  const { t } = useTranslation('play/stories');
  const language = useLanguage();
  const stories = listStories();
  const nextStory = stories[stories.indexOf(story) + 1];
  return (
    <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState icon={BookCheck} title={story.title[language]} message={t('closing.message')}>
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
      </EmptyState>
    </ScrollView>
  );
}
