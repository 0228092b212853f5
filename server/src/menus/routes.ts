import type { menuEndpoints } from '@bluehour/core/api/menus';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { findTable } from './find-table';
import { createMenuReplies } from './menu-replies';
import { setItemAvailability, setOrdering } from './staff-controls';

export function menuRoutes(context: Context): Handlers<typeof menuEndpoints> {
  const menuReplyFor = createMenuReplies(context);
  return {
    'GET /menu/:venueId': async ({ params, request, response }) => {
      const { etag, plain, gzipped } = await menuReplyFor(params.venueId);
      response
        .set({ ETag: etag, 'Cache-Control': 'private, no-cache' })
        .vary('Accept-Encoding')
        .type('json');
      return request.acceptsEncodings('gzip')
        ? response.set('Content-Encoding', 'gzip').send(gzipped)
        : response.send(plain);
    },
    'POST /tables/resolve': async ({ caller, body }) => {
      const { table, venue } = await findTable(context, caller.id, body.code);
      return { table, venue };
    },
    'PUT /staff/menu-items/:id/availability': ({ caller, params, body }) =>
      setItemAvailability(context, caller.staffVenueId, params.id, body.available),
    'PUT /staff/ordering': ({ caller, body }) => setOrdering(context, caller.staffVenueId, body),
  };
}
