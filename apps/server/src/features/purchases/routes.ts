import { errorBodySchema } from '@companion/contracts/errors';
import { purchaseRequestSchema, purchaseResponseSchema } from '@companion/contracts/purchases';
import { identifyClient } from '../../http/client';
import type { Server } from '../../http/server-type';
import type { ServerContext } from '../../server-context';
import { redeemPurchase } from './redeem-purchase';

export async function registerPurchaseRoutes(
  server: Server,
  context: ServerContext,
): Promise<void> {
  server.post(
    '/purchases',
    {
      config: { capability: 'purchase' },
      schema: {
        summary: 'Verify a store purchase and redeem it for this install',
        body: purchaseRequestSchema,
        response: { 200: purchaseResponseSchema, default: errorBodySchema },
      },
    },
    (request) => redeemPurchase(context, request.body, identifyClient(request)),
  );
}
