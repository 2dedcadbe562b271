import type { StoryPage } from '@companion/stories/story-schema';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../../i18n/language-context';
import { SourceLinks } from '../../../../services/sources';
import { Text } from '../../../../ui';
import { SceneView } from '../scenes/scene-view';

export function TextPage({ page }: { page: StoryPage }): ReactNode {
  const language = useLanguage();
  return (
    <ScrollView bounces={false} persistentScrollbar contentContainerStyle={{ flexGrow: 1 }}>
      <SceneView scene={page.scene} />
      <View style={styles.body}>
        <Text variant="lead" scale={0.95}>
          {page.text[language]}
        </Text>
        <SourceLinks sourceRefs={page.sources.map(({ ref }) => ref)} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: theme.spacing.lg,
    paddingBottom: theme.spacing.xs,
  },
}));
