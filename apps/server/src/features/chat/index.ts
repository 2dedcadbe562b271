// SKELETON (owner: server). Register full paths (/v1/...). May be async.
import type { Server, ServerContext } from '../../server-context';

export function registerChatRoutes(_server: Server, _context: ServerContext): void {}
