import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { GLAZES, PlacedGroup, type Placement } from '../../../ui/artwork';

interface StrokeProps {
  d: string;
  color: string;
  width?: number;
  opacity?: number;
}

export function Stroke({ d, color, width = 2, opacity }: StrokeProps): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Shadow({ d }: { d: string }): ReactNode {
  return <Path d={d} fill={GLAZES.night} fillOpacity={0.16} />;
}

export function Highlight({ d }: { d: string }): ReactNode {
  return <Stroke d={d} color={GLAZES.white} width={3.5} opacity={0.45} />;
}

export function Eye(placement: Placement): ReactNode {
  return (
    <PlacedGroup {...placement}>
      <Circle r={3} fill={GLAZES.night} />
      <Circle cx={1} cy={-1} r={1} fill={GLAZES.white} />
    </PlacedGroup>
  );
}
