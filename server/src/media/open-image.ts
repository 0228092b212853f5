import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../refusal';

const MAX_MEGAPIXELS = 52;

export function refuseDamagedImage(): never {
  throw new Refusal('invalid_input', 'That image is damaged and cannot be read');
}

/** Judges an image by its header alone, whatever its name claims, and turns it upright. */
export async function openImage(bytes: Buffer, formats: readonly string[]): Promise<Sharp> {
  const header =
    bytes.length > 0 &&
    (await sharp(bytes, { limitInputPixels: false })
      .metadata()
      .catch(() => null));
  if (!header || !formats.some((name) => name.toLowerCase() === header.format)) {
    const accepted = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(formats);
    throw new Refusal('wrong_type', `That file is not a ${accepted} image`);
  }
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(
      'too_large',
      `That image is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  return sharp(bytes, { failOn: 'error' }).autoOrient().flatten({ background: 'white' });
}
