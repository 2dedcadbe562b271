import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { Text } from '../../../ui';
import { DialFace } from './dial-face';

const CARDINAL_NAMES = ['north', 'east', 'south', 'west'] as const;

interface CompassDialProps {
  bearing: number;
  heading: SharedValue<number>;
  isAligned: boolean;
}

/** Shows the Kaaba at `bearing - heading` degrees clockwise from the fixed pointer. */
export function CompassDial({ bearing, heading, isAligned }: CompassDialProps): ReactNode {
  const { t } = useTranslation('worship/qibla');
  const { colors } = useUnistyles().theme;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-heading.get()}deg` }],
  }));
  return (
    <View accessible role="img" aria-label={t('dialLabel')} style={styles.container}>
      <Svg width={22} height={18} viewBox="0 0 22 18">
        <Path d="M2 1H20L11 15Z" fill={isAligned ? colors.success : colors.accent} />
      </Svg>
      <Animated.View style={[styles.dial, rotationStyle]}>
        <DialFace bearing={bearing} isAligned={isAligned} />
        {/* Native text, because SVG text does not shape Urdu or Bengali. */}
        {CARDINAL_NAMES.map((name, index) => (
          <View
            key={name}
            style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${index * 90}deg` }] }]}
          >
            <View style={styles.cardinal}>
              <Text
                variant="label"
                weight="bold"
                color={name === 'north' ? 'accent' : 'textMuted'}
                allowFontScaling={false}
              >
                {t(`cardinals.${name}`)}
              </Text>
            </View>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated square must not cover the neighbouring controls.
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  dial: { width: '100%', maxWidth: 360, maxHeight: 360, aspectRatio: 1 },
  cardinal: { height: '36%', alignItems: 'center', justifyContent: 'center' },
});
