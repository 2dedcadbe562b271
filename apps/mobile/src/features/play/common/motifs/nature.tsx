import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import {
  Bird,
  Bush,
  Cloud,
  Crescent,
  Cypress,
  ILLUSTRATION_COLORS,
  Palm,
  Star,
  Stroke,
  Tree,
} from '../../../../ui/artwork';
import { createStarPath } from '../../../../ui/star-path';

export function PalmMotif(): ReactNode {
  return <Palm x={-5} y={50} scale={1.1} />;
}

export function CypressMotif(): ReactNode {
  return <Cypress x={0} y={50} scale={1.42} />;
}

export function BushMotif(): ReactNode {
  return (
    <>
      <Bush x={0} y={25} scale={2.5} />
      <Stroke
        d="M-34 12h.1M-18 -6h.1M-10 14h.1M4 -8h.1M10 10h.1M32 6h.1"
        color={ILLUSTRATION_COLORS.rose}
        width={8}
      />
    </>
  );
}

export function OrangeTree(): ReactNode {
  return (
    <>
      <Tree x={0} y={50} scale={1.66} />
      <Stroke
        d="M-28 2h.1M-12 -14h.1M-8 -34h.1M12 -26h.1M8 -4h.1M28 4h.1"
        color={ILLUSTRATION_COLORS.sunset}
        width={8}
      />
    </>
  );
}

export function SunMotif(): ReactNode {
  return (
    <>
      <Path
        d={createStarPath(0, 0, 42, 0.6)}
        transform="rotate(22.5)"
        fill={ILLUSTRATION_COLORS.gold}
      />
      <Path
        d={createStarPath(0, 0, 49, 0.56)}
        fill={ILLUSTRATION_COLORS.sunset}
        stroke={ILLUSTRATION_COLORS.terracotta}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle
        r={27}
        fill={ILLUSTRATION_COLORS.saffron}
        stroke={ILLUSTRATION_COLORS.ivory}
        strokeWidth={2.5}
      />
    </>
  );
}

export function CrescentMotif(): ReactNode {
  return (
    <>
      <Crescent x={0} y={0} scale={3} color={ILLUSTRATION_COLORS.saffron} />
      <Star x={26} y={-16} scale={2.4} />
    </>
  );
}

export function CloudMotif(): ReactNode {
  return <Cloud x={-1} y={7} scale={1.65} />;
}

export function Birds(): ReactNode {
  return (
    <>
      <Bird x={-22} y={-8} scale={2.7} />
      <Bird x={25} y={15} scale={2.2} />
    </>
  );
}
