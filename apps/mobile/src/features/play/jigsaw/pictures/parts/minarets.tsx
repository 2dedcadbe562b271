import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { createArchPath, type Footprint, type Placement } from '../../../../../ui/artwork';
import { Domes, type DomeStyle } from './domes';

type Size = Pick<Footprint, 'width' | 'height'>;

export interface MinaretStyle {
  /** From the ground up. Each tier ends in a balcony. */
  tiers: Size[];
  cap: DomeStyle & Size;
  color: string;
  shadeColor: string;
  balconyColor: string;
  windowColor: string;
}

function stackFootprints({ x, y, scale = 1 }: Placement, sizes: Size[]): Footprint[] {
  let baseY = y;
  return sizes.map(({ width, height }) => {
    const footprint = { x, y: baseY, width: width * scale, height: height * scale };
    baseY -= footprint.height;
    return footprint;
  });
}

function createShaftPath({ x, y, width, height }: Footprint): string {
  return `M${x - width / 2} ${y}v${-height}h${width}v${height}Z`;
}

/** The shaded side of a tier and the corbel under its balcony. */
function createShadePath({ x, y, width, height }: Footprint): string {
  const corbel = `M${x - width * 0.75} ${y - height}h${width * 1.5}l${-width * 0.25} ${width * 0.35}h${-width}Z`;
  return createShaftPath({ x: x + width / 3, y, width: width / 3, height }) + corbel;
}

function createBalconyPath({ x, y, width, height }: Footprint): string {
  return createShaftPath({ x, y: y - height, width: width * 1.5, height: width * 0.24 });
}

function createWindowPath({ x, y, width, height }: Footprint): string {
  const windowHeight = Math.min(height * 0.4, width * 1.2);
  return createArchPath({
    x: x - width * 0.08,
    y: y - height + width * 0.6 + windowHeight,
    width: width * 0.3,
    height: windowHeight,
  });
}

export function Minarets({
  placements,
  tiers,
  cap,
  color,
  shadeColor,
  balconyColor,
  windowColor,
}: MinaretStyle & { placements: Placement[] }): ReactNode {
  const stacks = placements.map((placement) => stackFootprints(placement, [...tiers, cap]));
  const shafts = stacks.flatMap((stack) => stack.slice(0, -1));
  return (
    <>
      <Domes {...cap} footprints={stacks.flatMap((stack) => stack.slice(-1))} />
      <Path d={shafts.map(createShaftPath).join('')} fill={color} />
      <Path d={shafts.map(createShadePath).join('')} fill={shadeColor} />
      <Path d={shafts.map(createWindowPath).join('')} fill={windowColor} />
      <Path d={shafts.map(createBalconyPath).join('')} fill={balconyColor} />
    </>
  );
}
