import { localizedTextSchema } from '@companion/contracts/language';
import { z } from 'zod';
import content from './content/landmarks.json';

export const landmarkIdSchema = z.enum([
  'masjid-al-haram',
  'prophets-mosque',
  'al-aqsa',
  'sultan-ahmed',
  'badshahi',
  'sheikh-zayed',
  'hassan-ii',
  'djenne',
]);
export type LandmarkId = z.infer<typeof landmarkIdSchema>;

const landmarkSchema = z.strictObject({
  id: landmarkIdSchema,
  name: localizedTextSchema,
  location: localizedTextSchema,
  fact: localizedTextSchema,
});
export type Landmark = z.infer<typeof landmarkSchema>;

export const LANDMARKS: readonly Landmark[] = landmarkSchema.array().parse(content);
