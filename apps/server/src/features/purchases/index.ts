import { errorBodySchema } from '@companion/contracts/errors';
import { purchaseRequestSchema, purchaseResponseSchema } from '@companion/contracts/purchases';
import { identifyClient } from '../../http/client';
import type { Server, ServerContext } from '../../server-context';
import { redeemPurchase } from './redeem-purchase';

export function registerPurchaseRoutes(server: Server, context: ServerContext): void {
  server.post(
    '/v1/purchases',
    {
      schema: {
        summary: 'Verify a store purchase and redeem it for this install',
        body: purchaseRequestSchema,
        response: { 200: purchaseResponseSchema, default: errorBodySchema },
      },
    },
    async (request) => {
      const client = identifyClient(request);
      await context.rateLimiter.consume('purchase', client);
      return redeemPurchase(context, request.body, client.installId);
    },
  );
}
