import type { venueEndpoints } from '@bluehour/core/api/venues';
import type { Context } from '../context';
import { onlyPage } from '../db/paging';
import type { Handlers } from '../http/handlers';
import { addFavourite, listFavourites, removeFavourite } from './favourites';
import { listVenues } from './list-venues';
import { showVenue } from './show-venue';
import { listTrending } from './trending';

export function venueRoutes(context: Context): Handlers<typeof venueEndpoints> {
  return {
    'GET /venues': ({ query }) => listVenues(context, query),
    'GET /venues/trending': ({ query }) => listTrending(context, query).then(onlyPage),
    'GET /venues/:id': ({ params, query }) => showVenue(context, params.id, query),
    'GET /favourites': ({ caller }) => listFavourites(context, caller.id).then(onlyPage),
    'PUT /favourites/:venueId': ({ caller, params }) =>
      addFavourite(context, caller.id, params.venueId),
    'DELETE /favourites/:venueId': ({ caller, params }) =>
      removeFavourite(context, caller.id, params.venueId),
  };
}
