import { z } from 'zod';
import type { CollectionDefinition } from '../../../database/collection-definition';

const GAMES = ['millionaire', 'scramble', 'memory', 'spot', 'puzzle'] as const;
export type Game = (typeof GAMES)[number];

const gameScoreSchema = z.object({
  id: z.string(),
  game: z.enum(GAMES),
  level: z.int().min(0),
  /** Higher is better in every game. */
  score: z.int().min(0),
  completedAt: z.iso.datetime(),
});
export type GameScore = z.infer<typeof gameScoreSchema>;

export const gameScoreCollection: CollectionDefinition<GameScore> = {
  name: 'gameScores',
  backupRules: {},
  documentSchema: gameScoreSchema,
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: { type: 'string', maxLength: 36 },
      game: { type: 'string', enum: [...GAMES], maxLength: 16 },
      level: { type: 'integer', minimum: 0 },
      score: { type: 'integer', minimum: 0, maximum: 1e9, multipleOf: 1 },
      completedAt: { type: 'string', format: 'date-time' },
    },
    required: ['id', 'game', 'level', 'score', 'completedAt'],
    indexes: [['game', 'score']],
  },
};
