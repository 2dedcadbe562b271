import type { Story } from '@companion/stories/story-schema';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { Card, Column, Icon, Row, spacing, Text } from '../../../ui';
import { formatProphetName } from './format-prophet-name';
import { SceneView } from './scenes/scene-view';
import { StoryHeading } from './story-heading';

interface StoryRowProps {
  story: Story;
  /** Why the story is offered, such as "Next story". */
  caption: string;
  onPress: () => void;
}

export function StoryRow({ story, caption, onPress }: StoryRowProps): ReactNode {
  const language = useLanguage();
  return (
    <Card
      isPadded={false}
      aria-label={`${caption}, ${formatProphetName(story, language)}`}
      onPress={onPress}
    >
      <Row style={{ padding: spacing.md }}>
        <View style={styles.thumbnail}>
          <SceneView scene={story.cover} />
        </View>
        <Column gap="none" fills>
          <Text variant="micro" color="primary">
            {caption}
          </Text>
          <StoryHeading story={story} />
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" isDirectional />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  thumbnail: { width: '32%', borderRadius: theme.radius.sm, overflow: 'hidden' },
}));
