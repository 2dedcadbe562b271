import { errorBodySchema } from '@companion/contracts/errors';
import { quoteCheckRequestSchema, quoteCheckSchema } from '@companion/contracts/quote-check';
import type { Server } from '../../http/server-type';
import type { ServerContext } from '../../server-context';

export async function registerQuoteCheckRoutes(
  server: Server,
  { corpus }: ServerContext,
): Promise<void> {
  server.post(
    '/quote-check',
    {
      config: { capability: 'quote_check' },
      schema: {
        summary: "Look a forwarded quotation up in the Qur'an and the hadith, without a model",
        body: quoteCheckRequestSchema,
        response: { 200: quoteCheckSchema, default: errorBodySchema },
      },
    },
    (request) => corpus.checkQuote(request.body),
  );
}
