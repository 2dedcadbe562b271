import { registerCallRoutes } from './features/calls/routes';
import { registerChatRoutes } from './features/chat/routes';
import { registerImageRoutes } from './features/images/routes';
import { registerNarrationRoutes } from './features/narration/routes';
import { registerPurchaseRoutes } from './features/purchases/routes';
import { registerQuoteCheckRoutes } from './features/quote-check/routes';
import { registerReportRoutes } from './features/reports/routes';
import { registerVisionRoutes } from './features/vision/routes';
import type { Server } from './http/server-type';
import { limitRoutes } from './rate-limits/limit-routes';
import type { ServerContext } from './server-context';

/** Each feature is a Fastify plugin, so its hooks and parsers apply to its own routes only. */
const FEATURE_PLUGINS = [
  registerChatRoutes,
  registerVisionRoutes,
  registerQuoteCheckRoutes,
  registerImageRoutes,
  registerCallRoutes,
  registerNarrationRoutes,
  registerPurchaseRoutes,
  registerReportRoutes,
];

export async function registerV1Routes(
  scope: Server,
  { context }: { context: ServerContext },
): Promise<void> {
  limitRoutes(scope, context.rateLimiter);
  for (const plugin of FEATURE_PLUGINS) await scope.register(plugin, context);
}
