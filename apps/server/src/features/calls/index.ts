// SKELETON (owner: calls). Register full paths (/v1/...). May be async.
import type { Server, ServerContext } from '../../server-context';

export function registerCallRoutes(_server: Server, _context: ServerContext): void {}
