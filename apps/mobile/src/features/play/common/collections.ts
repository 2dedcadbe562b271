import type { CollectionDefinition } from '../../../database/collection-definition';

const GAMES = ['millionaire', 'scramble', 'memory', 'spot', 'puzzle'] as const;
export type Game = (typeof GAMES)[number];

export interface GameScore {
  id: string;
  game: Game;
  level: number;
  /** Higher is better in every game. */
  score: number;
  completedAt: string;
}

export const gameScoreCollection: CollectionDefinition<GameScore> = {
  name: 'gameScores',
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

export const gamesCollections = [gameScoreCollection];
