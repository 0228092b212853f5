import { LIMITS } from '@bluehour/core/limits';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { storedFiles } from '../support/dump';
import { avatarForm, plainImage } from '../support/images';
import { atOnce, outcomeOf } from '../support/races';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
let guest;

beforeAll(async () => void (guest = await stack.guest()));

const upload = async (bytes) => guest.post('/me/avatar', avatarForm(await bytes));
const smallJpeg = () => plainImage(64, 64).jpeg().toBuffer();
const jpegOfBytes = async (size) => Buffer.concat([await smallJpeg()], size);

async function avatarFrom(bytes) {
  const { avatarKey } = await bodyOf(upload(bytes));
  return bodyOf(stack.nobody.get(`/media/${avatarKey}`));
}

/** A few hundred bytes whose header claims a square of this side. */
async function jpegClaiming(side) {
  const bytes = await smallJpeg();
  const frameHeader = bytes.indexOf('ffc0', 0, 'hex');
  for (const offset of [5, 7]) bytes.writeUInt16BE(side, frameHeader + offset);
  return bytes;
}

test('a 12-megapixel photo is held to 512 px', async () => {
  const avatar = await avatarFrom(plainImage(4000, 3000).jpeg().toBuffer());
  expect(await sharp(avatar).metadata()).toMatchObject({ format: 'jpeg', width: 512, height: 384 });
});

test('a transparent PNG gets a white ground', async () => {
  const avatar = await avatarFrom(plainImage(8, 8, '#0000').png().toBuffer());
  expect((await sharp(avatar).raw().toBuffer())[0]).toBe(255);
});

test.each([
  [3, 180],
  [6, 270],
  [8, 90],
])('EXIF orientation %i is turned upright', async (orientation, degrees) => {
  const whiteOnTop = await plainImage(40, 40, 'black')
    .extend({ top: 40, background: 'white' })
    .png()
    .toBuffer();
  const asTheCameraWroteIt = sharp(whiteOnTop)
    .rotate(degrees)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  const { data, info } = await sharp(await avatarFrom(asTheCameraWroteIt))
    .raw()
    .toBuffer({ resolveWithObject: true });

  expect([info.width, info.height]).toEqual([40, 80]);
  expect(data[0] - data.at(-1)).toBeGreaterThan(200);
});

test('metadata is stripped', async () => {
  const photo = await plainImage(64, 64)
    .withExif({ IFD0: { Artist: 'Taken at home' } })
    .jpeg()
    .toBuffer();
  const avatar = await avatarFrom(photo);

  expect([photo, avatar].map((bytes) => bytes.includes('Taken at home'))).toEqual([true, false]);
  expect((await sharp(avatar).metadata()).exif).toBeUndefined();
});

test('a file of exactly 2 MB is taken', async () => {
  expect(outcomeOf(await upload(jpegOfBytes(LIMITS.avatarBytes)))).toBe(200);
});

test.each([
  ['a renamed GIF', 'wrong_type', () => plainImage(8, 8).gif().toBuffer()],
  ['a renamed SVG', 'wrong_type', () => '<svg width="8" height="8"></svg>'],
  ['an empty file', 'wrong_type', () => ''],
  ['a 3 MB file', 'too_large', () => jpegOfBytes(3 * 1024 ** 2)],
  ['one byte over 2 MB', 'too_large', () => jpegOfBytes(LIMITS.avatarBytes + 1)],
  ['an image of enormous dimensions', 'too_large', () => jpegClaiming(60_000)],
  ['a small file that unpacks to 49 megapixels', 'too_large', () => jpegClaiming(7000)],
  [
    'a file that is cut short',
    'invalid_input',
    async () => (await plainImage(900, 900).png().toBuffer()).subarray(0, 900),
  ],
])('%s is refused as %s, and the old avatar stays', async (_, refusal, make) => {
  const { avatarKey } = await bodyOf(upload(smallJpeg()));

  expect(outcomeOf(await upload(make()))).toBe(refusal);
  expect((await guest.get('/me')).body.avatarKey).toBe(avatarKey);
  expect((await stack.nobody.get(`/media/${avatarKey}`)).status).toBe(200);
});

test('simultaneous uploads leave one stored file, which no shared cache may keep', async () => {
  await atOnce(5, () => upload(smallJpeg()));
  await expect.poll(() => storedFiles(stack)).toHaveLength(1);

  const { headers } = await stack.nobody.get(`/media/${(await guest.get('/me')).body.avatarKey}`);
  expect(headers.get('cache-control')).toMatch(/^private, .*immutable/);
});
