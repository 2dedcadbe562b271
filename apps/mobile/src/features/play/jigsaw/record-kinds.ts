import { z } from 'zod';
import { defineRecordKind } from '../../../database/records';
import { GRID_SIZES } from './grid';

/** The grid sizes at which a landmark was solved. The ref is the landmark's ID. */
export const solvedJigsawKind = defineRecordKind({
  name: 'solvedJigsaw',
  schema: z.array(z.literal(GRID_SIZES)),
  mergeValues: (older, newer) => [...new Set([...newer, ...older])],
});
