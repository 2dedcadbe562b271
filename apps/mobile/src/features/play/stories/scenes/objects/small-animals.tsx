import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS, Hoopoe, Shadow, Stroke } from '../../../../../ui/artwork';

export function Ant(): ReactNode {
  return (
    <>
      <Shadow radius={24} />
      <Stroke
        d="M-2 -13L-10 -8L-13 0M1 -12L0 -6L3 0M4 -13L11 -8L15 0M15 -24Q14 -34 20 -35M18 -23Q22 -31 28 -29"
        color={ILLUSTRATION_COLORS.darkWood}
        width={1.5}
      />
      <Ellipse cx={-15} cy={-16} rx={11} ry={8} fill={ILLUSTRATION_COLORS.brown} />
      <Ellipse cx={1} cy={-15} rx={7} ry={4.5} fill={ILLUSTRATION_COLORS.darkWood} />
      <Circle cx={14} cy={-19} r={7} fill={ILLUSTRATION_COLORS.brown} />
      <Stroke d="M-21 -19Q-17 -22 -12 -21" color={ILLUSTRATION_COLORS.clay} width={1.5} />
      <Circle cx={16.5} cy={-20} r={2.4} fill={ILLUSTRATION_COLORS.ivory} />
      <Circle cx={17.2} cy={-20} r={1.2} fill={ILLUSTRATION_COLORS.charcoal} />
    </>
  );
}

export function Bluebird(): ReactNode {
  return (
    <>
      <Path d="M2 -4Q6 -22 20 -30Q20 -12 12 0Z" fill={ILLUSTRATION_COLORS.lapis} />
      <Path
        d="M-32 4L-14 3Q-2 -2 10 -5Q16 -14 23 -8Q26 -5 24 -1Q18 16 -10 12L-27 17Z"
        fill={ILLUSTRATION_COLORS.turquoise}
      />
      <Path d="M24 -1Q18 16 -10 12Q10 8 16 -2Z" fill={ILLUSTRATION_COLORS.ivory} />
      <Path
        d="M8 0Q4 -24 -24 -30Q-24 -22 -19 -19Q-22 -14 -15 -11Q-16 -4 -6 4Z"
        fill={ILLUSTRATION_COLORS.teal}
      />
      <Stroke d="M-14 -19L-3 -11M-11 -10L-2 -5" color={ILLUSTRATION_COLORS.sky} width={1} />
      <Path d="M24 -8L30 -5L24 -3Z" fill={ILLUSTRATION_COLORS.sunset} />
      <Circle cx={20} cy={-6} r={1.1} fill={ILLUSTRATION_COLORS.charcoal} />
    </>
  );
}

export function HoopoeObject(): ReactNode {
  return <Hoopoe x={0} y={-34} scale={0.74} />;
}

export function Serpent(): ReactNode {
  return (
    <>
      <Shadow radius={48} />
      <Stroke d="M-52 -6Q-42 -2 -36 -12" color={ILLUSTRATION_COLORS.green} width={7} />
      <Stroke
        d="M-38 -10C-28 -34 -18 -26 -14 -14S6 -2 14 -10C26 -24 4 -40 14 -56Q18 -62 26 -61"
        color={ILLUSTRATION_COLORS.green}
        width={11}
      />
      <Stroke
        d="M-33 -20l3 3M-20 -25l-2 4M-11 -11l-3 2M2 -8v4M15 -17l4 1M12 -34l4 -1M10 -49l4 1"
        color={ILLUSTRATION_COLORS.gold}
        width={2.2}
      />
      <Stroke d="M38 -59h7l3 -3m-3 3l3 3" color={ILLUSTRATION_COLORS.terracotta} width={1.2} />
      <Ellipse cx={28} cy={-61} rx={11} ry={7.5} fill={ILLUSTRATION_COLORS.green} />
      <Circle cx={30} cy={-63} r={2.2} fill={ILLUSTRATION_COLORS.ivory} />
      <Circle cx={30.6} cy={-63} r={1.1} fill={ILLUSTRATION_COLORS.charcoal} />
    </>
  );
}
