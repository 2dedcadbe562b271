import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import {
  createArcadePath,
  createArchPath,
  createDomePath,
  Crescent,
  ILLUSTRATION_COLORS,
  Highlight,
  Shade,
  Star,
  Stroke,
  Well,
} from '../../../../ui/artwork';

export function Mosque(): ReactNode {
  return (
    <>
      <Path
        d={createDomePath({ x: -35, y: 16, width: 22, height: 20 }, 0.3)}
        fill={ILLUSTRATION_COLORS.gold}
      />
      <Path
        d={createDomePath({ x: 35, y: 16, width: 22, height: 20 }, 0.3)}
        fill={ILLUSTRATION_COLORS.gold}
      />
      <Stroke d="M0 -34V-41" color={ILLUSTRATION_COLORS.gold} />
      <Crescent x={0} y={-45} scale={0.3} color={ILLUSTRATION_COLORS.gold} />
      <Path
        d={createDomePath({ x: 0, y: 2, width: 44, height: 38 }, 0.55)}
        fill={ILLUSTRATION_COLORS.turquoise}
      />
      <Shade d="M0 -36C7 -28 34 -23 22 2H10Q18 -20 0 -36Z" />
      <Highlight d="M-18 -8Q-19 -17 -11 -22" />
      <Path d="M-23 0H23V16H-23Z" fill={ILLUSTRATION_COLORS.sand} />
      <Path d="M-48 15H48V50H-48Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path d="M-50 14H50V19H-50Z" fill={ILLUSTRATION_COLORS.terracotta} />
      <Path d="M-15 8H15V50H-15Z" fill={ILLUSTRATION_COLORS.gold} />
      <Path
        d={createArchPath({ x: 0, y: 50, width: 23, height: 36 })}
        fill={ILLUSTRATION_COLORS.ivory}
      />
      <Path
        d={createArchPath({ x: 0, y: 50, width: 17, height: 32 })}
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Path
        d={createArcadePath({ x: -31, y: 42, width: 27, height: 17 }, 2)}
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Path
        d={createArcadePath({ x: 31, y: 42, width: 27, height: 17 }, 2)}
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Path d="M-50 47H50V50H-50Z" fill={ILLUSTRATION_COLORS.sand} />
    </>
  );
}

export function Minaret(): ReactNode {
  return (
    <>
      <Crescent x={0} y={-46} scale={0.25} color={ILLUSTRATION_COLORS.gold} />
      <Path
        d={createDomePath({ x: 0, y: -27, width: 15, height: 16 }, 0.6)}
        fill={ILLUSTRATION_COLORS.turquoise}
      />
      <Path d="M-7 -27H7V-10H9L11 50H-11L-9 -10H-7Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Shade d="M4 -27H7V-10H9L11 50H6Z" />
      <Path
        d="M-13 -14H13V-9L9 -5H-9L-13 -9ZM-15 14H15V19L10 24H-10L-15 19Z"
        fill={ILLUSTRATION_COLORS.terracotta}
      />
      <Stroke d="M-8 -27H8M-13 -14H13M-15 14H15M-12 49H12" color={ILLUSTRATION_COLORS.gold} />
      <Path
        d={createArchPath({ x: 0, y: -15, width: 5, height: 9 })}
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Path
        d={createArchPath({ x: 0, y: 11, width: 6, height: 12 })}
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Path
        d={createArchPath({ x: 0, y: 48, width: 9, height: 17 })}
        fill={ILLUSTRATION_COLORS.teal}
      />
    </>
  );
}

export function House(): ReactNode {
  return (
    <>
      <Path
        d="M-42 -40H-34V-35H-27V-40H-19V-35H-12V-40H-4V-35H3V-40H11V40H-42Z"
        fill={ILLUSTRATION_COLORS.ivory}
      />
      <Path d="M11 -6H42V40H11Z" fill={ILLUSTRATION_COLORS.sunset} />
      <Shade d="M11 -6H17V40H11ZM-42 35H42V40H-42Z" />
      <Stroke d="M-41 -4H10M11 -7H42" color={ILLUSTRATION_COLORS.terracotta} width={3} />
      <Path
        d={createArcadePath({ x: -15.5, y: -11, width: 38, height: 17 }, 2)}
        fill={ILLUSTRATION_COLORS.turquoise}
      />
      <Path
        d={createArchPath({ x: -15, y: 40, width: 22, height: 34 })}
        fill={ILLUSTRATION_COLORS.lapis}
      />
      <Path
        d={createArchPath({ x: 29, y: 22, width: 12, height: 18 })}
        fill={ILLUSTRATION_COLORS.brown}
      />
      <Circle cx={-9} cy={26} r={1.6} fill={ILLUSTRATION_COLORS.gold} />
    </>
  );
}

export function Fountain(): ReactNode {
  return (
    <>
      <Stroke
        d="M0 -20Q-3 -52 -20 -34M0 -20Q3 -52 20 -34M-25 -12Q-39 -10 -38 16M25 -12Q39 -10 38 16"
        color={ILLUSTRATION_COLORS.turquoise}
        width={4}
      />
      <Stroke
        d="M0 -26V-42M-25 -27L-26 -24M25 -27L26 -24"
        color={ILLUSTRATION_COLORS.sky}
        width={4}
      />
      <Path d="M-48 20H48L44 38Q0 50 -44 38Z" fill={ILLUSTRATION_COLORS.teal} />
      <Ellipse cy={20} rx={48} ry={9} fill={ILLUSTRATION_COLORS.ivory} />
      <Ellipse cy={20} rx={42} ry={6} fill={ILLUSTRATION_COLORS.sky} />
      <Path d="M-3 -24H3L5 12L11 22H-11L-5 12Z" fill={ILLUSTRATION_COLORS.terracotta} />
      <Path d="M-27 -12H27Q22 3 0 3Q-22 3 -27 -12Z" fill={ILLUSTRATION_COLORS.gold} />
      <Stroke d="M-27 -12H27" color={ILLUSTRATION_COLORS.ivory} width={3} />
      {[-32, -16, 0, 16, 32].map((x) => (
        <Star key={x} x={x} y={36.5 - Math.abs(x) / 12} scale={0.8} />
      ))}
    </>
  );
}

export function WellMotif(): ReactNode {
  return <Well x={0} y={46} scale={1.4} />;
}
