import type { mediaEndpoints } from '@bluehour/core/api/media';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { found } from '../refusal';
import { isAvatarKey, isMediaKey, objectNameOf } from './object-names';

export function mediaRoutes({ media }: ServerContext): Handlers<typeof mediaEndpoints> {
  return {
    'GET /media/:key': async ({ params: { key }, query, response }) => {
      const bytes = found(
        isMediaKey(key) ? await media.read(objectNameOf(key, query.w)) : null,
        'Image',
      );
      // No shared cache may keep a face after its account is deleted.
      const [audience, type] = isAvatarKey(key)
        ? ['private', 'image/jpeg']
        : ['public', 'image/webp'];
      return response
        .set('Cache-Control', `${audience}, max-age=31536000, immutable`)
        .type(type)
        .send(bytes);
    },
  };
}
