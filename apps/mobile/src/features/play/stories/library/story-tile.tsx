import type { Story } from '@companion/stories/story-schema';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import { Badge, Card, Column, Row, spacing } from '../../../../ui';
import type { StoryProgress } from '../record-kinds';
import { formatProphetName } from '../format-prophet-name';
import { SceneView } from '../scenes/scene-view';
import { StoryHeading } from '../story-heading';

interface StoryTileProps {
  story: Story;
  progress: StoryProgress | undefined;
}

function useProgressBadge({ story, progress }: StoryTileProps): ComponentProps<typeof Badge> {
  const { t } = useTranslation('play/stories');
  const total = story.pageCount;
  if (progress?.finished) return { label: t('finished'), tone: 'success', icon: Check };
  if (!progress || progress.page === 0) return { label: t('pageTotal', { total }) };
  return {
    label: t('pagePosition', { page: progress.page + 1, total }),
    tone: 'primary',
    icon: Bookmark,
  };
}

export function StoryTile({ story, progress }: StoryTileProps): ReactNode {
  const language = useLanguage();
  const badge = useProgressBadge({ story, progress });
  return (
    <Card
      isPadded={false}
      aria-label={`${formatProphetName(story, language)}, ${story.title[language]}, ${badge.label}`}
      onPress={() => router.push(`/stories/${story.id}`)}
      style={{ flex: 1, maxWidth: '50%' }}
    >
      <SceneView scene={story.cover} />
      <Column gap="sm" justify="space-between" style={{ flexGrow: 1, padding: spacing.md }}>
        <StoryHeading story={story} />
        <Row>
          <Badge {...badge} />
        </Row>
      </Column>
    </Card>
  );
}
