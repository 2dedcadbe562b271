import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { Bird, Cloud, ILLUSTRATION_COLORS, Stroke, Sun } from '../../../../../ui/artwork';

export function BrightSun(): ReactNode {
  return <Sun x={0} y={0} color={ILLUSTRATION_COLORS.sunlight} />;
}

export function Moon(): ReactNode {
  return (
    <>
      <Circle r={30} fill={ILLUSTRATION_COLORS.ivory} opacity={0.1} />
      <Circle r={23} fill={ILLUSTRATION_COLORS.ivory} opacity={0.16} />
      <Circle r={17} fill={ILLUSTRATION_COLORS.ivory} />
      <Circle cx={-6} cy={-5} r={4} fill={ILLUSTRATION_COLORS.sand} opacity={0.6} />
      <Circle cx={7} cy={3} r={2.5} fill={ILLUSTRATION_COLORS.sand} opacity={0.6} />
      <Circle cx={-2} cy={9} r={2} fill={ILLUSTRATION_COLORS.sand} opacity={0.6} />
    </>
  );
}

export function Rays(): ReactNode {
  return (
    <>
      {Array.from({ length: 12 }, (_, index) => (
        <Path
          key={index}
          d="M0 0L-44 -420H44Z"
          transform={`rotate(${index * 30})`}
          fill={ILLUSTRATION_COLORS.ivory}
          opacity={0.13}
        />
      ))}
    </>
  );
}

export function Birds(): ReactNode {
  return (
    <>
      <Bird x={0} y={0} />
      <Bird x={-24} y={12} scale={0.75} />
      <Bird x={22} y={15} scale={0.6} />
    </>
  );
}

export function StormCloud(): ReactNode {
  return (
    <>
      <Cloud x={-22} y={-3} scale={1.1} color={ILLUSTRATION_COLORS.darkSlate} />
      <Cloud x={24} y={-1} color={ILLUSTRATION_COLORS.darkSlate} isMirrored />
      <G opacity={0.45}>
        <Cloud x={0} y={2} scale={0.75} color={ILLUSTRATION_COLORS.charcoal} />
      </G>
    </>
  );
}

export function RainCloud(): ReactNode {
  return (
    <>
      <Stroke
        d="M-26 18l-3 8M-12 20l-3 8M2 18l-3 8M16 20l-3 8M30 18l-3 8M-24 36l-3 8M-9 38l-3 8M6 36l-3 8M20 38l-3 8M-20 54l-3 8M10 54l-3 8"
        color={ILLUSTRATION_COLORS.white}
        width={1.6}
        opacity={0.8}
      />
      <Cloud x={12} y={-3} scale={1.15} color={ILLUSTRATION_COLORS.darkSlate} isMirrored />
      <Cloud x={-6} y={2} scale={1.2} color={ILLUSTRATION_COLORS.mist} />
    </>
  );
}

const RAIN_PATH = Array.from(
  { length: 70 },
  (_, index) => `M${((index * 97) % 410) - 200} ${((index * 53) % 250) - 130}l-5 13`,
).join('');

/** Covers the scene from its centre. */
export function Rain(): ReactNode {
  return (
    <>
      <Stroke d={RAIN_PATH} color={ILLUSTRATION_COLORS.mist} width={1.1} opacity={0.45} />
    </>
  );
}

export function Wind(): ReactNode {
  return (
    <>
      <Stroke
        d="M-60 -8Q-20 -2 22 -10C44 -16 38 -38 22 -34C12 -30 16 -20 24 -22M-72 6Q-10 10 48 2C70 0 70 26 54 24C46 22 46 14 52 13M-44 20Q-16 24 14 19"
        color={ILLUSTRATION_COLORS.ivory}
        width={2.4}
        opacity={0.85}
      />
    </>
  );
}

/** A wave as wide as the scene, drawn in front of a hull. */
export function Swell(): ReactNode {
  return (
    <>
      <Path
        d="M-200 -16Q-160 -42 -120 -14Q-80 10 -30 -6Q10 -18 50 -4Q100 8 130 -18Q166 -44 200 -18V70H-200Z"
        fill={ILLUSTRATION_COLORS.turquoise}
      />
      <Stroke
        d="M-200 -16Q-160 -42 -120 -14Q-80 10 -30 -6Q10 -18 50 -4Q100 8 130 -18Q166 -44 200 -18"
        color={ILLUSTRATION_COLORS.mist}
        width={3.5}
      />
      <Path
        d="M-200 20Q-150 -4 -100 18T0 18T100 18T200 12V70H-200Z"
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Path
        d="M-200 40Q-150 58 -100 40T0 42T100 42T200 40V70H-200Z"
        fill={ILLUSTRATION_COLORS.deepTeal}
      />
      <Stroke
        d="M-172 -12q14 -8 28 0M146 -10q14 -12 30 -6M-64 36q14 4 28 0M36 22q14 -5 28 0"
        color={ILLUSTRATION_COLORS.sky}
        width={1.6}
        opacity={0.7}
      />
    </>
  );
}
