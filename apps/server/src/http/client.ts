import { INSTALL_ID_HEADER } from '@companion/contracts/transport';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from './api-error';

/** Never store or log either field. */
export interface Client {
  installId: string;
  ipAddress: string;
}

const installIdSchema = z.guid().toLowerCase();

/** A WebSocket route may pass an `installId` that it received in a message. */
export function identifyClient(
  request: FastifyRequest,
  installId: unknown = request.headers[INSTALL_ID_HEADER],
): Client {
  const result = installIdSchema.safeParse(installId);
  if (!result.success) throw new ApiError('invalid_request', 'X-Install-Id must be a UUID');
  return { installId: result.data, ipAddress: request.ip };
}
