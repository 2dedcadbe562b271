import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** The gem keeps its colours in every theme. */
const FACETS = [
  { path: 'M12 7H36L46 19L24 44L2 19Z', color: '#D9662F' },
  { path: 'M12 7H24L15 19H2Z', color: '#F5A65E' },
  { path: 'M24 7L33 19H15Z', color: '#FFDFA6' },
  { path: 'M24 7H36L46 19H33Z', color: '#E98040' },
  { path: 'M15 19H33L24 44Z', color: '#F08F47' },
  { path: 'M33 19H46L24 44Z', color: '#A8431F' },
];

export function GemIcon({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {FACETS.map(({ path, color }) => (
          <Path key={path} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
