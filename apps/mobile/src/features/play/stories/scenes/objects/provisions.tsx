import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Dates, ILLUSTRATION_COLORS, PlacedGroup, Shadow, Stroke } from '../../../../../ui/artwork';

export function Jar(): ReactNode {
  return (
    <>
      <Shadow radius={16} />
      <Path
        d="M-8 0C-22 -14 -18 -28 -7 -32V-37L-10 -41H10L7 -37V-32C18 -28 22 -14 8 0Z"
        fill={ILLUSTRATION_COLORS.terracotta}
      />
      <Path
        d="M3 0Q16 -18 4 -32H7C18 -28 22 -14 8 0Z"
        fill={ILLUSTRATION_COLORS.brown}
        opacity={0.35}
      />
      <Stroke
        d="M-14 -20l5 4l4.5 -4l4.5 4l4.5 -4l4.5 4l5 -4"
        color={ILLUSTRATION_COLORS.ivory}
        width={1.4}
      />
    </>
  );
}

export function Waterskin(): ReactNode {
  return (
    <>
      <Shadow radius={22} />
      <Stroke d="M-16 -18Q-12 -44 12 -30" color={ILLUSTRATION_COLORS.darkWood} width={1.5} />
      <Path
        d="M-18 -2C-28 -18 -8 -26 6 -26L14 -37L22 -31L16 -21C22 -4 4 3 -18 -2Z"
        fill={ILLUSTRATION_COLORS.wood}
      />
      <Stroke d="M9 -30L18 -24" color={ILLUSTRATION_COLORS.ivory} width={2} />
      <Stroke d="M-15 -7l3 1m4 1h3m4 0l3 -1m4 -1l3 -2" color={ILLUSTRATION_COLORS.sand} width={1} />
    </>
  );
}

export function DatesObject(): ReactNode {
  return (
    <>
      <Shadow radius={20} />
      <Dates x={0} y={-17} scale={0.48} />
    </>
  );
}

export function FruitBowl(): ReactNode {
  return (
    <>
      <Shadow radius={24} />
      <Circle cx={-1} cy={-31} r={8} fill={ILLUSTRATION_COLORS.lightGreen} />
      <Circle cx={-14} cy={-23} r={9} fill={ILLUSTRATION_COLORS.rose} />
      <Circle cx={2} cy={-21} r={8} fill={ILLUSTRATION_COLORS.flame} />
      {[
        [13, -28],
        [19, -25],
        [14, -21],
        [23, -20],
      ].map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={4} fill={ILLUSTRATION_COLORS.dusk} />
      ))}
      <Path
        d="M-28 -18H28Q24 -5 8 -4L12 0H-12L-8 -4Q-24 -5 -28 -18Z"
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Stroke d="M-21 -13H21" color={ILLUSTRATION_COLORS.gold} width={1.5} />
    </>
  );
}

export function Meal(): ReactNode {
  return (
    <>
      <Shadow radius={60} />
      <Stroke d="M-46 -14V-2M46 -14V-2" color={ILLUSTRATION_COLORS.brown} width={5} />
      <Rect x={-58} y={-21} width={116} height={7} rx={3} fill={ILLUSTRATION_COLORS.wood} />
      <Path
        d="M-40 -22H40V-10L30 -6L20 -10L10 -6L0 -10L-10 -6L-20 -10L-30 -6L-40 -10Z"
        fill={ILLUSTRATION_COLORS.ivory}
      />
      <PlacedGroup x={0} y={-21} scale={0.75}>
        <FruitBowl />
      </PlacedGroup>
      <PlacedGroup x={39} y={-21} scale={0.7}>
        <Jar />
      </PlacedGroup>
      <Path d="M-52 -21a14 12 0 0 1 28 0Z" fill={ILLUSTRATION_COLORS.ochre} />
      <Stroke
        d="M-44 -28l2 3M-39 -30l2 4M-33 -29l2 3"
        color={ILLUSTRATION_COLORS.ivory}
        width={1.2}
      />
    </>
  );
}

export function Sacks(): ReactNode {
  return (
    <>
      <Shadow radius={42} />
      {[
        { x: 18, scale: 0.85 },
        { x: -14, scale: 1 },
      ].map(({ x, scale }) => (
        <PlacedGroup key={x} x={x} y={0} scale={scale}>
          <Path d="M-15 -34Q0 -54 15 -34Z" fill={ILLUSTRATION_COLORS.flame} />
          <Path d="M-17 0Q-24 -16 -15 -32H15Q24 -16 17 0Z" fill={ILLUSTRATION_COLORS.wood} />
          <Rect x={-18} y={-36} width={36} height={8} rx={4} fill={ILLUSTRATION_COLORS.ochre} />
          <Stroke
            d="M0 -7V-22M-4 -20l4 4l4 -4M-4 -15l4 4l4 -4"
            color={ILLUSTRATION_COLORS.sand}
            width={1.2}
          />
        </PlacedGroup>
      ))}
    </>
  );
}
