import type { noticeEndpoints } from '@bluehour/core/api/notices';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { listNotices, markNoticesRead } from './inbox';

export function noticeRoutes(context: Context): Handlers<typeof noticeEndpoints> {
  return {
    'GET /notices': ({ caller, query }) => listNotices(context, caller.id, query.cursor),
    'POST /notices/read': ({ caller, body }) => markNoticesRead(context, caller.id, body.id),
  };
}
