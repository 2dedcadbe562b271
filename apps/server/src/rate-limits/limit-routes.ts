import { identifyClient } from '../http/client';
import type { Server } from '../http/server-type';
import type { Capability } from './rate-limit-config';
import type { Quota, RateLimiter } from './rate-limiter';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Selects the route's rate limits. Required under /v1. */
    capability?: Capability;
  }
  interface FastifyRequest {
    /** Set under /v1, except for a WebSocket upgrade. */
    quota?: Quota;
  }
}

/**
 * Charges every request to a route of `scope`, and throws when a route names no capability.
 * A WebSocket route receives its install ID in a message, so its handler creates the quota.
 */
export function limitRoutes(scope: Server, rateLimiter: RateLimiter): void {
  scope.decorateRequest('quota');

  scope.addHook('onRoute', ({ url, config }) => {
    if (!config?.capability) throw new Error(`route ${url} must set config.capability`);
  });

  // Before the body is read, so that a client over its limit occupies no memory.
  scope.addHook('onRequest', async (request, reply) => {
    const { capability } = request.routeOptions.config;
    if (!capability || request.ws) return;
    const quota = rateLimiter.createQuota(capability, identifyClient(request));
    request.quota = quota;
    reply.onStreamFailure = () => quota.refundFailure();
    await quota.chargeHourlyLimits();
  });

  // After validation, so that an invalid body spends no budget.
  scope.addHook('preHandler', async (request) => request.quota?.chargeDailyBudget());

  scope.addHook('onSend', async ({ quota }, { statusCode }) => {
    if (statusCode >= 500) await quota?.refundFailure();
    else if (statusCode >= 400) await quota?.refundDailyBudget();
  });
}
