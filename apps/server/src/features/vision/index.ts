// SKELETON (owner: scan). Register full paths (/v1/...). May be async.
import type { Server, ServerContext } from '../../server-context';

export function registerVisionRoutes(_server: Server, _context: ServerContext): void {}
