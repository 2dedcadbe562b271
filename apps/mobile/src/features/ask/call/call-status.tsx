import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';
import { Column, Row, spacing, Text } from '../../../ui';
import type { Call } from './use-call';
import { VoiceIndicator } from './voice-indicator';

/** Below this window height divided by the font scale, a transcript needs the indicator's space. */
const COMPACT_WINDOW_HEIGHT = 700;
const COMPACT_INDICATOR_SIZE = 76;
const INDICATOR_HEIGHT_RATIO = 0.28;

/** The indicator and the name of the current phase. Tapping it interrupts a reply. */
export function CallStatus({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation('ask/call');
  const { height, fontScale } = useWindowDimensions();
  const { phase, isMuted, turns, needsSupport } = call.state;
  const status = isMuted && phase === 'listening' ? 'muted' : phase;
  const scaledHeight = height / fontScale;
  const isCompact = needsSupport || (turns.length > 0 && scaledHeight < COMPACT_WINDOW_HEIGHT);
  const Container = isCompact ? Row : Column;

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={call.interruptReply}>
      <Container align="center" style={{ paddingHorizontal: spacing.lg }}>
        <VoiceIndicator
          phase={phase}
          isMuted={isMuted}
          audioLevel={call.audioLevel}
          size={isCompact ? COMPACT_INDICATOR_SIZE : scaledHeight * INDICATOR_HEIGHT_RATIO}
        />
        {/* Not a live region: the microphone would record the screen reader as user speech. */}
        <Column gap="none" fills={isCompact}>
          <Text variant={isCompact ? 'heading' : 'title'} color="onHero" isCentered={!isCompact}>
            {t(`statuses.${status}.title`)}
          </Text>
          <Text variant="caption" color="onHeroMuted" isCentered={!isCompact}>
            {t(`statuses.${status}.hint`)}
          </Text>
        </Column>
      </Container>
    </Pressable>
  );
}
