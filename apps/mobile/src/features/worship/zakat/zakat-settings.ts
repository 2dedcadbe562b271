import { currencySchema } from '@companion/calculators/calculation';
import { decimalSchema } from '@companion/calculators/fractions';
import { METALS, WEIGHT_UNITS } from '@companion/calculators/zakat/metals';
import { z } from 'zod';
import { defineSetting } from '../../../services/preferences';

const savedPricesSchema = z.object({
  unit: z.enum(WEIGHT_UNITS),
  nisabMetal: z.enum(METALS),
  metals: z.record(z.enum(METALS), z.object({ price: decimalSchema, enteredAt: z.iso.datetime() })),
});
export type SavedPrices = z.infer<typeof savedPricesSchema>;

/** By currency. */
export const metalPricesSetting = defineSetting(
  'zakat.metalPrices',
  z.record(currencySchema, savedPricesSchema),
  {},
);

export const reminderDateSetting = defineSetting(
  'zakat.reminderDate',
  z.iso.date().nullable(),
  null,
);
