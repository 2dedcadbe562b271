import type { School } from '@companion/contracts/school';

export const FOOD_DUES = ['fitr', 'fidya'] as const;
export type FoodDue = (typeof FOOD_DUES)[number];

/** The sa' and the mudd measure volume, so their weight is a range that depends on the food. */
const GRAM_RANGES: Record<FoodDue, Record<School, [number, number]>> = {
  fitr: { hanafi: [1600, 2000], maliki: [2000, 3000], shafii: [2000, 3000], hanbali: [2000, 3000] },
  fidya: { hanafi: [1600, 2000], maliki: [600, 600], shafii: [600, 600], hanbali: [600, 1200] },
};

/** `count` is people for zakat al-fitr, and days for fidya. */
export function computeFoodKilograms(
  due: FoodDue,
  school: School,
  count: number,
): { minimum: number; maximum: number } {
  const [minimumGrams, maximumGrams] = GRAM_RANGES[due][school];
  return { minimum: (minimumGrams * count) / 1000, maximum: (maximumGrams * count) / 1000 };
}
