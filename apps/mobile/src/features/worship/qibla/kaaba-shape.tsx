import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

/** SVG content, about 36 units wide and centred on the origin. */
export function KaabaShape(): ReactNode {
  return (
    <G>
      <Path d="M0 -18L17 -11L0 -4L-17 -11Z" fill="#4A4A50" />
      <Path d="M-17 -11L0 -4V19L-17 12Z" fill="#111114" />
      <Path d="M17 -11L0 -4V19L17 12Z" fill="#27272C" />
      <Path d="M-17 -6.5L0 0.5L17 -6.5V-3.3L0 3.7L-17 -3.3Z" fill="#E2B35C" />
      <Path d="M6 6.5L11.5 4.2V12.4L6 14.7Z" fill="#E2B35C" />
    </G>
  );
}
