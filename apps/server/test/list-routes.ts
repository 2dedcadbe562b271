import type { Server } from '../src/http/server-type';

/** Such as "POST /v1/chat", sorted. Includes the routes that OpenAPI hides, but no HEAD route. */
export function listRoutes(server: Server): string[] {
  return [...server.printRoutes({ commonPrefix: false }).matchAll(/── (\S+) \((.+)\)/g)]
    .flatMap(([, path, methods = '']) => methods.split(', ').map((method) => `${method} ${path}`))
    .filter((route) => !route.startsWith('HEAD'))
    .sort();
}
