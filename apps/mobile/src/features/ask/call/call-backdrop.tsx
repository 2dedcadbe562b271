import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { StarPattern } from '../../../ui';

/** Fades whatever lies behind it into the call's background, towards `opaqueEdge`. */
export function BackgroundFade({ opaqueEdge }: { opaqueEdge: 'top' | 'bottom' }): ReactNode {
  const { hero } = useUnistyles().theme.colors;
  const gradientId = useId();
  const topOpacity = opaqueEdge === 'top' ? 1 : 0;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={hero} stopOpacity={topOpacity} />
            <Stop offset={1} stopColor={hero} stopOpacity={1 - topOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function CallBackdrop(): ReactNode {
  return (
    <View style={styles.backdrop}>
      <StarPattern opacity={0.16} />
      <BackgroundFade opaqueEdge="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  backdrop: { position: 'absolute', top: 0, width: '100%', height: '34%', pointerEvents: 'none' },
});
