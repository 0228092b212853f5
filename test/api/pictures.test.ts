import { storePicture } from '@bluehour/server/media/store-picture';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { plainImage } from '../support/images';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();

test('a picture comes at the smallest stored width that covers the one asked for', async () => {
  const key = await storePicture(
    stack.context.media,
    await plainImage(2400, 300).webp().toBuffer(),
  );

  for (const [query, width] of [
    ['?w=100', 160],
    ['?w=400', 400],
    ['?w=401', 600],
    ['?w=601', 800],
    ['', 2000],
  ]) {
    const { body, headers } = await stack.nobody.get(`/media/${key}${query}`);
    expect((await sharp(body).metadata()).width).toBe(width);
    expect(headers.get('cache-control')).toMatch(/^public, .*immutable/);
    expect(headers.get('cross-origin-resource-policy')).toBe('cross-origin');
  }
});

test.each([`${'0'.repeat(32)}.webp`, 'cover', '..%2Fpictures'])(
  'the key %s is not found, and that answer is not cached',
  async (key) => {
    const { status, headers } = await stack.nobody.get(`/media/${key}`);
    expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  },
);
