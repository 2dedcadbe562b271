import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLanguage } from '../../../i18n/language-context';
import { detectScriptLanguage } from '../../../i18n/languages';
import { useSourceLabel } from '../../../services/sources';
import { Column, Row, Text } from '../../../ui';
import { listSourceRefs } from '../conversation';
import { BackgroundFade } from './call-backdrop';
import { HERO_OVERLAY_COLOR } from './call-colors';
import type { CallState, Turn } from './call-state';

interface TurnViewProps {
  turn: Turn;
  /** The reply in progress appears sentence by sentence, as it is spoken. */
  isInProgress: boolean;
}

function TurnView({ turn, isInProgress }: TurnViewProps): ReactNode {
  const language = useLanguage();
  const getSourceLabel = useSourceLabel();
  const { question, spokenSentences, reply } = turn;
  const replyText = reply && !isInProgress ? reply.text : spokenSentences.join(' ');
  const sourceRefs = replyText && reply?.sections ? listSourceRefs(reply.sections) : [];
  return (
    <Column>
      <View style={styles.question}>
        <Text color="onHero" language={detectScriptLanguage(question, language)}>
          {question}
        </Text>
      </View>
      {replyText !== '' && (
        <Text variant="lead" color="onHero" language={detectScriptLanguage(replyText, language)}>
          {replyText}
        </Text>
      )}
      {sourceRefs.length > 0 && (
        <Row gap="sm" wraps>
          {sourceRefs.map((sourceRef) => (
            <View key={sourceRef} style={styles.source}>
              <Text variant="micro" color="onHeroMuted">
                {getSourceLabel(sourceRef)}
              </Text>
            </View>
          ))}
        </Row>
      )}
    </Column>
  );
}

export function CallTranscript({ state }: { state: CallState }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { turns, phase, isTurnTranscribed } = state;
  const turnInProgress = phase !== 'listening' && isTurnTranscribed ? turns.at(-1) : undefined;
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd();
  return (
    <View style={styles.container}>
      <ScrollView ref={scrollViewRef} onContentSizeChange={scrollToEnd} onLayout={scrollToEnd}>
        <View style={styles.content}>
          {turns.map((turn, index) => (
            <TurnView key={index} turn={turn} isInProgress={turn === turnInProgress} />
          ))}
        </View>
      </ScrollView>
      <View style={styles.topEdge}>
        <BackgroundFade opaqueEdge="top" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1 },
  topEdge: { position: 'absolute', width: '100%', height: theme.spacing.lg, pointerEvents: 'none' },
  content: { gap: theme.spacing.xl, padding: theme.spacing.lg, paddingBottom: theme.spacing.xs },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.lg,
    backgroundColor: HERO_OVERLAY_COLOR,
  },
  source: {
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 3,
    borderRadius: theme.radius.sm,
    borderWidth: 1,
    borderColor: theme.colors.ornament,
  },
}));
