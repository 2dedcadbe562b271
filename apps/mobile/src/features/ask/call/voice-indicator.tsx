import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { createStarPath, Icon } from '../../../ui';
import type { CallPhase } from './call-state';

const WAVE_PERIOD_MS = 1100;
const LEVEL_SMOOTHING_MS = 140;
/** Every layer looks the same after this rotation, so the loop has no visible seam. */
const SYMMETRY_DEGREES = 45;
const ROTATION_PERIODS_MS: Record<CallPhase, number> = {
  connecting: 3000,
  listening: 12_000,
  thinking: 1100,
  speaking: 6000,
};
const BAR_WEIGHTS = [0.4, 0.75, 1, 0.75, 0.4];
const DIAMOND_ANGLES = Array.from({ length: 16 }, (_, index) => index * 22.5);
const DIAMOND_PATH = 'M0 -78L2.6 -83L0 -88L-2.6 -83Z';
const OUTER_STAR_PATH = createStarPath(0, 0, 73);
const MIDDLE_STAR_PATH = createStarPath(0, 0, 58);
const CORE_STAR_PATH = createStarPath(0, 0, 43);

/** A value that rises by 1 every `periodMs`, and continues smoothly when the period changes. */
function useLoop(periodMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: periodMs, easing: Easing.linear };
    progress.set(withRepeat(withTiming(progress.get() + 1, timing), -1));
    return () => cancelAnimation(progress);
  }, [periodMs, progress]);
  return progress;
}

interface MotionProps {
  size: number;
  level: DerivedValue<number>;
  progress: SharedValue<number>;
}

interface LayerProps extends MotionProps {
  /** The increase in scale at full level. */
  scaleGain: number;
  rotationDirection: -1 | 0 | 1;
  children: ReactNode;
}

function Layer(props: LayerProps): ReactNode {
  const { size, level, progress, scaleGain, rotationDirection, children } = props;
  const gain = useReducedMotion() ? 0 : scaleGain;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 + gain * level.get() },
      { rotate: `${rotationDirection * progress.get() * SYMMETRY_DEGREES}deg` },
    ],
  }));
  return (
    <Animated.View style={[{ position: 'absolute' }, animatedStyle]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        {children}
      </Svg>
    </Animated.View>
  );
}

interface LevelBarProps extends MotionProps {
  weight: number;
  phaseOffset: number;
}

function LevelBar({ size, level, progress, weight, phaseOffset }: LevelBarProps): ReactNode {
  const backgroundColor = useUnistyles().theme.colors.hero;
  const width = size * 0.026;
  const animatedStyle = useAnimatedStyle(() => {
    const wave = 0.7 + 0.3 * Math.sin(4 * Math.PI * progress.get() - phaseOffset);
    return { height: width + size * 0.18 * weight * wave * level.get() };
  });
  return <Animated.View style={[{ width, borderRadius: width, backgroundColor }, animatedStyle]} />;
}

interface VoiceIndicatorProps {
  phase: CallPhase;
  isMuted: boolean;
  audioLevel: SharedValue<number>;
  size: number;
}

/** A star that follows the user's voice, turns while thinking, and pulses in gold while speaking. */
export function VoiceIndicator({
  phase,
  isMuted,
  audioLevel,
  size,
}: VoiceIndicatorProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const waveProgress = useLoop(WAVE_PERIOD_MS);
  const rotationProgress = useLoop(ROTATION_PERIODS_MS[phase]);
  const smoothedLevel = useDerivedValue(() =>
    withTiming(audioLevel.get(), { duration: LEVEL_SMOOTHING_MS }),
  );
  const level = useDerivedValue(() =>
    phase === 'speaking'
      ? 0.75 + 0.25 * Math.sin(2 * Math.PI * waveProgress.get())
      : smoothedLevel.get(),
  );

  const inputColor = phase === 'listening' && !isMuted ? colors.onHero : colors.onHeroMuted;
  const color = phase === 'speaking' ? colors.ornament : inputColor;
  const motion = { size, level, progress: rotationProgress };
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Layer {...motion} scaleGain={0.06} rotationDirection={1}>
        <Circle r={95} fill={color} fillOpacity={0.06} />
        {DIAMOND_ANGLES.map((angle) => (
          <Path
            key={angle}
            d={DIAMOND_PATH}
            transform={`rotate(${angle})`}
            fill={colors.ornament}
          />
        ))}
      </Layer>
      <Layer {...motion} scaleGain={0.1} rotationDirection={-1}>
        <Path
          d={OUTER_STAR_PATH}
          fill={color}
          fillOpacity={0.1}
          stroke={color}
          strokeOpacity={0.4}
          strokeWidth={0.7}
        />
      </Layer>
      <Layer {...motion} scaleGain={0.14} rotationDirection={1}>
        <Path d={MIDDLE_STAR_PATH} transform="rotate(22.5)" fill={color} fillOpacity={0.24} />
      </Layer>
      <Layer {...motion} scaleGain={0.06} rotationDirection={0}>
        <Path d={CORE_STAR_PATH} fill={color} />
      </Layer>
      {isMuted && phase === 'listening' ? (
        <Icon icon={MicOff} size={size * 0.16} color="hero" />
      ) : (
        <View style={{ flexDirection: 'row', alignItems: 'center', gap: size * 0.018 }}>
          {BAR_WEIGHTS.map((weight, index) => (
            <LevelBar
              key={index}
              {...motion}
              progress={waveProgress}
              weight={weight}
              phaseOffset={index * 2}
            />
          ))}
        </View>
      )}
    </View>
  );
}
