import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Menu } from '@bluehour/core/api/menus';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { type MenuHeading, readMenuCategories, readMenuHeading } from './read-menu';

const CACHE_BYTES = 32 * 1024 * 1024;

interface MenuReply {
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

/**
 * A whole room reads the same menu, so each reply is encoded once. The heading, read afresh for
 * every request, is the cache key: a stale price cannot be served.
 */
export function createMenuReplies(context: Context): (venueId: string) => Promise<MenuReply> {
  const replies = new LRUCache<string, MenuReply, MenuHeading>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { venue, ordering } }) {
      const menu: Menu = {
        venue,
        ordering,
        categories: await readMenuCategories(context, venue.id),
      };
      const plain = Buffer.from(JSON.stringify(menu));
      return {
        etag: `W/"${hash('sha1', plain, 'base64url')}"`,
        plain,
        gzipped: await promisify(gzip)(plain),
      };
    },
  });

  return async (venueId) => {
    const heading = await readMenuHeading(context, venueId);
    return replies.forceFetch(JSON.stringify(heading), { context: heading });
  };
}
