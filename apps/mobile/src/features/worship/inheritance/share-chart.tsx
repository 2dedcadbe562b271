import type { HeirCounts } from '@companion/calculators/inheritance/heirs';
import { sumShares, type Share } from '@companion/calculators/inheritance/share';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { Column, createStarPath, HeroPanel, Row, Text } from '../../../ui';
import { ILLUSTRATION_COLORS } from '../../../ui/artwork';
import { useHeirLabels } from './use-heir-labels';

const SIZE = 148;
const CENTER = SIZE / 2;
const RING_WIDTH = 28;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2;
const MARKER_RADIUS = 9;
const { saffron, sky, sunset, lightGreen, ivory, rose, turquoise, stone } = ILLUSTRATION_COLORS;
const SEGMENT_COLORS = [saffron, sky, sunset, lightGreen, ivory, rose, turquoise, stone];

/** A ring with one segment for each share, and its legend. A remainder stays unfilled. */
export function ShareChart({ shares, counts }: { shares: Share[]; counts: HeirCounts }): ReactNode {
  const { theme } = useUnistyles();
  const formatHeirs = useHeirLabels(counts);
  const segments = shares.map((share, index) => ({
    ...share,
    color: SEGMENT_COLORS[index % SEGMENT_COLORS.length],
    startDegrees: sumShares(shares.slice(0, index)).valueOf() * 360 - 90,
    arcLength: Math.max(1, share.fraction.valueOf() * CIRCUMFERENCE - SEGMENT_GAP),
  }));
  return (
    <HeroPanel>
      <Column aria-hidden align="center">
        <Svg width={SIZE} height={SIZE}>
          <G fill="none" strokeWidth={RING_WIDTH}>
            <Circle
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              stroke={theme.colors.onHero}
              strokeOpacity={0.12}
            />
            {segments.map(({ heir, color, startDegrees, arcLength }) => (
              <Circle
                key={heir}
                cx={CENTER}
                cy={CENTER}
                r={RADIUS}
                stroke={color}
                strokeDasharray={[arcLength, CIRCUMFERENCE]}
                transform={`rotate(${startDegrees} ${CENTER} ${CENTER})`}
              />
            ))}
          </G>
          <Path d={createStarPath(CENTER, CENTER, RADIUS / 3)} fill={theme.colors.ornament} />
        </Svg>
      </Column>
      <Column gap="xs">
        {segments.map(({ heir, fraction, color }) => (
          <Row key={heir} accessible gap="sm">
            <Svg width={2 * MARKER_RADIUS} height={2 * MARKER_RADIUS}>
              <Path d={createStarPath(MARKER_RADIUS, MARKER_RADIUS, MARKER_RADIUS)} fill={color} />
            </Svg>
            <Column fills>
              <Text color="onHero">{formatHeirs(heir)}</Text>
            </Column>
            <Text variant="label" weight="bold" color="onHero">
              {fraction.toFraction()}
            </Text>
          </Row>
        ))}
      </Column>
    </HeroPanel>
  );
}
