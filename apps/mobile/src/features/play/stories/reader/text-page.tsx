import type { StoryPage } from '@companion/stories/story-schema';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../../i18n/language-context';
import { SourceLinks } from '../../../../services/sources';
import { Text } from '../../../../ui';
import { SceneView } from '../scenes/scene-view';
import { computeScrollOffset, type PageLayout } from './compute-scroll-offset';

export interface TextPageHandle {
  scrollToFraction: (spokenFraction: number) => void;
}

interface TextPageProps {
  page: StoryPage;
  onOpenSource: () => void;
  ref?: Ref<TextPageHandle>;
}

export function TextPage({ page, onOpenSource, ref }: TextPageProps): ReactNode {
  const language = useLanguage();
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutRef = useRef<PageLayout>({ viewportHeight: 0, textTop: 0, textHeight: 0 });
  const lastOffsetRef = useRef(0);

  useImperativeHandle(ref, () => ({
    scrollToFraction(spokenFraction) {
      const offset = computeScrollOffset(layoutRef.current, spokenFraction);
      // An unchanged offset would only undo the user's own scrolling.
      if (offset !== lastOffsetRef.current) scrollViewRef.current?.scrollTo({ y: offset });
      lastOffsetRef.current = offset;
    },
  }));

  function updateLayout(changes: Partial<PageLayout>): void {
    layoutRef.current = { ...layoutRef.current, ...changes };
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      bounces={false}
      persistentScrollbar
      contentContainerStyle={{ flexGrow: 1 }}
      onLayout={({ nativeEvent: { layout } }) => updateLayout({ viewportHeight: layout.height })}
    >
      <SceneView scene={page.scene} />
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          updateLayout({ textTop: layout.y, textHeight: layout.height })
        }
        style={styles.text}
      >
        <Text variant="lead">{page.text[language]}</Text>
      </View>
      <View style={styles.sources}>
        <SourceLinks sourceRefs={page.sources.map((source) => source.ref)} onOpen={onOpenSource} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  text: { padding: theme.spacing.lg, paddingBottom: theme.spacing.sm },
  sources: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.xs,
  },
}));
