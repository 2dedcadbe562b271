import type { Mosque } from './collections';

export const CITY_COLUMN_COUNT = 4;
export const CITY_ROW_COUNT = 6;

export interface CityPosition {
  cityX: number;
  cityY: number;
}

/** Nothing can be built on these blocks. */
export const HOUSING_BLOCKS: readonly CityPosition[] = [
  { cityX: 2, cityY: 0 },
  { cityX: 0, cityY: 1 },
  { cityX: 2, cityY: 3 },
  { cityX: 0, cityY: 5 },
];

export const CENTRAL_PLOT: CityPosition = { cityX: 1, cityY: 2 };

export function isAtPosition(item: Partial<CityPosition>, position: CityPosition): boolean {
  return item.cityX === position.cityX && item.cityY === position.cityY;
}

function computeDistanceToCenter({ cityX, cityY }: CityPosition): number {
  return Math.hypot(cityX - CENTRAL_PLOT.cityX, cityY - CENTRAL_PLOT.cityY);
}

/** The blocks that can hold a mosque, in row-major order. */
export const PLOTS: readonly CityPosition[] = Array.from(
  { length: CITY_COLUMN_COUNT * CITY_ROW_COUNT },
  (_, index) => ({
    cityX: index % CITY_COLUMN_COUNT,
    cityY: Math.floor(index / CITY_COLUMN_COUNT),
  }),
).filter((position) => !HOUSING_BLOCKS.some((block) => isAtPosition(block, position)));

export function isPlaced<Item extends Mosque>(mosque: Item): mosque is Item & CityPosition {
  return mosque.cityX !== undefined && mosque.cityY !== undefined;
}

/** Nearest to the centre first, so that the city grows outwards. */
export function listFreePlots(mosques: readonly Mosque[]): CityPosition[] {
  return PLOTS.filter((plot) => !mosques.some((mosque) => isAtPosition(mosque, plot))).sort(
    (left, right) => computeDistanceToCenter(left) - computeDistanceToCenter(right),
  );
}
