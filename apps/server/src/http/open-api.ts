import { INSTALL_ID_HEADER } from '@companion/contracts/transport';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Server } from './server-type';

/** Serves /openapi.json, generated from the schemas of the routes that are registered later. */
export async function registerOpenApi(server: Server): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Islamic AI Companion API', version: '1' },
      components: {
        securitySchemes: { installId: { type: 'apiKey', in: 'header', name: INSTALL_ID_HEADER } },
      },
      security: [{ installId: [] }],
    },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
