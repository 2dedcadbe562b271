import type { Story } from '@companion/stories/story-schema';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { Column, Text } from '../../../ui';

export function StoryHeading({ story }: { story: Story }): ReactNode {
  const language = useLanguage();
  return (
    <Column gap="none">
      <Text variant="heading">{story.name[language]}</Text>
      {story.honorific && (
        <Text variant="micro" weight="regular" color="textMuted">
          {story.honorific[language]}
        </Text>
      )}
      <Text variant="caption">{story.title[language]}</Text>
    </Column>
  );
}
