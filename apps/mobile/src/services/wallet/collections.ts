import { z } from 'zod';
import type { CollectionDefinition } from '../../database/collection-definition';
import { walletSchema, type Wallet } from './wallet';

/** The ID of the collection's only document. */
export const WALLET_ID = 'wallet';

export const walletCollection: CollectionDefinition<Wallet & { id: string }> = {
  name: 'wallet',
  backupRules: null,
  documentSchema: walletSchema.extend({ id: z.literal(WALLET_ID) }),
  migrationStrategies: {
    // In version 0 only the image studio held gems.
    1: (wallet: { holds: object[] }) => ({
      ...wallet,
      holds: wallet.holds.map((hold) => ({ ...hold, owner: 'image-studio' })),
    }),
  },
  schema: {
    version: 1,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: { type: 'string', maxLength: WALLET_ID.length },
      gems: { type: 'integer', minimum: 0 },
      grantedDates: { type: 'array', items: { type: 'string' } },
      freeCallSecondsByDate: { type: 'object' },
      paidCallMinute: { type: 'object' },
      holds: { type: 'array', items: { type: 'object' } },
      purchases: { type: 'array', items: { type: 'object' } },
      purchaseClaims: { type: 'array', items: { type: 'object' } },
    },
    required: [
      'id',
      'gems',
      'grantedDates',
      'freeCallSecondsByDate',
      'holds',
      'purchases',
      'purchaseClaims',
    ],
  },
};
