import type { ComponentType, ReactNode } from 'react';
import { z } from 'zod';
import {
  Dates,
  Fish,
  Hoopoe,
  Lantern,
  PlacedGroup,
  Sheep,
  Tent,
  type Placement,
} from '../../../../ui/artwork';
import { Bee, Butterfly, CamelMotif, Cat, ElephantMotif, Whale } from './animals';
import { Fountain, House, Minaret, Mosque, WellMotif } from './buildings';
import { Bananas, Fig, Grapes, Honey, Olives, Orange, Pomegranate, Watermelon } from './fruit';
import { Beads, BookStand, Flowers, Jug, PrayerMat, StarTile, TeaGlass, Teapot } from './household';
import {
  Birds,
  BushMotif,
  CloudMotif,
  CrescentMotif,
  CypressMotif,
  OrangeTree,
  PalmMotif,
  SunMotif,
} from './nature';
import { Balloon, Compass, Dhow, Kite } from './travel';
import { Trophy } from './trophy';

interface MotifDefinition {
  /** SVG content, centred on the origin, that fits a 100-unit square. */
  Shape: ComponentType<Placement>;
  width: number;
  height: number;
  /** True when the mirror image has a clearly different outline. */
  isDirectional: boolean;
}

export const MOTIFS = {
  balloon: { Shape: Balloon, width: 76, height: 100, isDirectional: false },
  bananas: { Shape: Bananas, width: 100, height: 76, isDirectional: true },
  beads: { Shape: Beads, width: 68, height: 100, isDirectional: false },
  bee: { Shape: Bee, width: 98, height: 80, isDirectional: true },
  birds: { Shape: Birds, width: 100, height: 44, isDirectional: false },
  bookStand: { Shape: BookStand, width: 100, height: 80, isDirectional: false },
  bush: { Shape: BushMotif, width: 96, height: 50, isDirectional: false },
  butterfly: { Shape: Butterfly, width: 96, height: 80, isDirectional: false },
  camel: { Shape: CamelMotif, width: 98, height: 92, isDirectional: true },
  cat: { Shape: Cat, width: 80, height: 96, isDirectional: true },
  cloud: { Shape: CloudMotif, width: 100, height: 44, isDirectional: false },
  compass: { Shape: Compass, width: 84, height: 100, isDirectional: false },
  crescent: { Shape: CrescentMotif, width: 96, height: 96, isDirectional: true },
  cypress: { Shape: CypressMotif, width: 32, height: 100, isDirectional: false },
  dates: { Shape: Dates, width: 98, height: 72, isDirectional: false },
  dhow: { Shape: Dhow, width: 100, height: 94, isDirectional: true },
  elephant: { Shape: ElephantMotif, width: 100, height: 62, isDirectional: true },
  fig: { Shape: Fig, width: 94, height: 86, isDirectional: true },
  fish: { Shape: Fish, width: 98, height: 60, isDirectional: true },
  flowers: { Shape: Flowers, width: 76, height: 96, isDirectional: false },
  fountain: { Shape: Fountain, width: 96, height: 88, isDirectional: false },
  grapes: { Shape: Grapes, width: 74, height: 96, isDirectional: false },
  honey: { Shape: Honey, width: 78, height: 92, isDirectional: false },
  hoopoe: { Shape: Hoopoe, width: 100, height: 96, isDirectional: true },
  house: { Shape: House, width: 86, height: 80, isDirectional: true },
  jug: { Shape: Jug, width: 76, height: 96, isDirectional: true },
  kite: { Shape: Kite, width: 86, height: 98, isDirectional: true },
  lantern: { Shape: Lantern, width: 68, height: 100, isDirectional: false },
  minaret: { Shape: Minaret, width: 32, height: 100, isDirectional: false },
  mosque: { Shape: Mosque, width: 100, height: 100, isDirectional: false },
  olives: { Shape: Olives, width: 98, height: 84, isDirectional: true },
  orange: { Shape: Orange, width: 74, height: 90, isDirectional: false },
  orangeTree: { Shape: OrangeTree, width: 84, height: 100, isDirectional: false },
  palm: { Shape: PalmMotif, width: 78, height: 100, isDirectional: false },
  pomegranate: { Shape: Pomegranate, width: 90, height: 92, isDirectional: true },
  prayerMat: { Shape: PrayerMat, width: 66, height: 100, isDirectional: false },
  sheep: { Shape: Sheep, width: 100, height: 76, isDirectional: true },
  starTile: { Shape: StarTile, width: 100, height: 100, isDirectional: false },
  sun: { Shape: SunMotif, width: 100, height: 100, isDirectional: false },
  teaGlass: { Shape: TeaGlass, width: 68, height: 96, isDirectional: false },
  teapot: { Shape: Teapot, width: 96, height: 90, isDirectional: true },
  tent: { Shape: Tent, width: 100, height: 64, isDirectional: false },
  trophy: { Shape: Trophy, width: 90, height: 96, isDirectional: false },
  watermelon: { Shape: Watermelon, width: 100, height: 50, isDirectional: false },
  well: { Shape: WellMotif, width: 84, height: 96, isDirectional: false },
  whale: { Shape: Whale, width: 100, height: 78, isDirectional: true },
} satisfies Record<string, MotifDefinition>;

/** Each name has a label at `motifs.<name>` in the locale files. */
export type MotifName = keyof typeof MOTIFS;

export const motifNameSchema = z.enum(Object.keys(MOTIFS) as MotifName[]);

export function Motif({ name, ...placement }: Placement & { name: MotifName }): ReactNode {
  const { Shape } = MOTIFS[name];
  return (
    <PlacedGroup {...placement}>
      <Shape x={0} y={0} />
    </PlacedGroup>
  );
}
