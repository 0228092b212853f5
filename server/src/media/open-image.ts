import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../refusal';

// A file that starts otherwise never reaches a decoder, of which sharp has many that we do not need.
const FIRST_BYTES: Record<string, RegExp> = {
  JPEG: /^ffd8ff/,
  PNG: /^89504e470d0a1a0a/,
  WebP: /^52494646.{8}57454250/,
};

export function refuseDamagedImage(): never {
  throw new Refusal('invalid_input', 'That image is damaged and cannot be read');
}

/** Judges an image by its header alone, whatever its name claims, and turns it upright. */
export async function openImage(
  bytes: Buffer,
  formats: readonly string[],
  maxMegapixels = 52,
): Promise<Sharp> {
  const firstBytes = bytes.toString('hex', 0, 12);
  if (!formats.some((name) => FIRST_BYTES[name]?.test(firstBytes))) {
    const accepted = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(formats);
    throw new Refusal('wrong_type', `That file is not a ${accepted} image`);
  }
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseDamagedImage);
  if (header.width * header.height > maxMegapixels * 1e6) {
    throw new Refusal(
      'too_large',
      `That image is too large. The limit is ${maxMegapixels} megapixels.`,
    );
  }
  return sharp(bytes, { failOn: 'error' }).autoOrient().flatten({ background: 'white' });
}
