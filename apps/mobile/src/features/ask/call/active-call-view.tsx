import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Column } from '../../../ui';
import { SupportCard } from '../support';
import { CallBackdrop } from './call-backdrop';
import { CallControls } from './call-controls';
import { CallHeader } from './call-header';
import { CallNotices } from './call-notices';
import { CallStatus } from './call-status';
import { CallTranscript } from './call-transcript';
import type { Call } from './use-call';

export function ActiveCallView({ call, onEnd }: { call: Call; onEnd: () => void }): ReactNode {
  const { state } = call;
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen(insets.top, insets.bottom)}>
      <Stack.Screen options={{ headerShown: false, gestureEnabled: false }} />
      <StatusBar style="light" />
      <CallBackdrop />
      <CallHeader time={state.time} />
      <Column gap="none" justify="center" fills>
        <Animated.View layout={LinearTransition}>
          <CallStatus call={call} />
        </Animated.View>
        {state.needsSupport && <SupportCard isPinned />}
        {(state.turns.length > 0 || state.needsSupport) && <CallTranscript state={state} />}
      </Column>
      <CallNotices call={call} />
      <CallControls call={call} onEnd={onEnd} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (topInset: number, bottomInset: number) => ({
    flex: 1,
    gap: theme.spacing.sm,
    paddingTop: topInset + theme.spacing.lg,
    paddingBottom: bottomInset + theme.spacing.lg,
    backgroundColor: theme.colors.hero,
    overflow: 'hidden',
  }),
}));
