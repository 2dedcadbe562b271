// SKELETON (owner: stories). Register full paths (/v1/...). May be async.
import type { Server, ServerContext } from '../../server-context';

export function registerNarrationRoutes(_server: Server, _context: ServerContext): void {}
