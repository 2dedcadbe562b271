import type { CollectionDefinition } from '../../database/collection-definition';
import type { Wallet } from './wallet';

/** The ID of the collection's only document. */
export const WALLET_ID = 'wallet';

export const walletCollection: CollectionDefinition<Wallet & { id: string }> = {
  name: 'wallet',
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: { type: 'string', maxLength: WALLET_ID.length },
      gems: { type: 'integer', minimum: 0 },
      grantedDates: { type: 'array', items: { type: 'string' } },
      freeCallSecondsByDate: { type: 'object' },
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

export const walletCollections = [walletCollection];
