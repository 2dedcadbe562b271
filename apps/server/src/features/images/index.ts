// SKELETON (owner: wallet). Register full paths (/v1/...). May be async.
import type { Server, ServerContext } from '../../server-context';

export function registerImageRoutes(_server: Server, _context: ServerContext): void {}
