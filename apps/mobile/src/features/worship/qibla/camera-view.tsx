import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useDependencies } from '../../../ports/dependencies';
import { Icon } from '../../../ui';
import { useIsScreenActive } from '../../../ui/use-is-screen-active';
import { INSTRUCTION_ICONS } from './guidance-label';
import { KaabaShape } from './kaaba-shape';
import type { ArrowDirection } from './marker-projection';
import type { Compass } from './use-compass';

const ARROW_POSITIONS = {
  left: { left: 16 },
  right: { right: 16 },
  up: { top: 16 },
  down: { bottom: 16 },
};

interface CameraViewProps {
  compass: Compass;
  onError: () => void;
}

export function CameraView({ compass, onError }: CameraViewProps): ReactNode {
  const { t } = useTranslation('worship/qibla');
  const { colors } = useUnistyles().theme;
  const { cameraPreview } = useDependencies();
  const isActive = useIsScreenActive();
  const [height, setHeight] = useState(0);
  const { markerOffset, guidance, arrowDirection } = compass;
  const isMarkerInView = guidance !== undefined && arrowDirection === undefined;
  const markerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: markerOffset.get().x * height },
      { translateY: markerOffset.get().y * height },
    ],
  }));

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.frame}>
      {isActive && <cameraPreview.Preview onError={onError} />}
      <View style={styles.reticle} />
      {isMarkerInView && (
        <Animated.View accessible role="img" aria-label={t('markerLabel')} style={markerStyle}>
          <Svg width={96} height={96} viewBox="-32 -32 64 64">
            <Circle
              r={30}
              fill={colors.onHero}
              stroke={guidance === 'aligned' ? colors.success : colors.ornament}
              strokeWidth={3}
            />
            <KaabaShape />
          </Svg>
        </Animated.View>
      )}
      {arrowDirection && (
        <View
          accessible
          role="img"
          aria-label={t('arrowLabel')}
          style={styles.arrow(arrowDirection)}
        >
          <Icon icon={INSTRUCTION_ICONS[arrowDirection]} size={40} color="onHero" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    // Left and right are physical directions here, in every language.
    direction: 'ltr',
    flexGrow: 1,
    minHeight: 380,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.hero,
    overflow: 'hidden',
  },
  reticle: {
    position: 'absolute',
    width: 120,
    height: 120,
    borderRadius: theme.radius.pill,
    borderWidth: 2,
    borderColor: theme.colors.onHero,
  },
  arrow: (direction: ArrowDirection) => ({
    position: 'absolute',
    ...ARROW_POSITIONS[direction],
    padding: theme.spacing.lg,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.scrim,
  }),
}));
