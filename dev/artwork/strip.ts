import sharp from 'sharp';

export const SCREEN = { width: 390, height: 844 };

const MARGIN = 44;
const GAP = 40;
const BEZEL = 7;
const CORNER = 22;

const svg = (width: number, height: number, shapes: string): Buffer =>
  Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`);

function roundCorners(screenshot: Buffer): Promise<Buffer> {
  const mask = svg(
    SCREEN.width,
    SCREEN.height,
    `<rect width="100%" height="100%" rx="${CORNER}"/>`,
  );
  return sharp(screenshot)
    .resize(SCREEN)
    .ensureAlpha()
    .composite([{ input: mask, blend: 'dest-in' }])
    .toBuffer();
}

/** Screenshots side by side, each in a phone's outline, on the blue of dusk. */
export async function drawStrip(screenshots: Buffer[]): Promise<Buffer> {
  const screens = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await roundCorners(screenshot),
      left: MARGIN + index * (SCREEN.width + GAP),
      top: MARGIN,
    })),
  );
  const phones = screens.map(
    ({ left, top }) =>
      `<rect x="${left - BEZEL}" y="${top - BEZEL}" width="${SCREEN.width + 2 * BEZEL}" height="${SCREEN.height + 2 * BEZEL}" rx="${CORNER + BEZEL}" fill="#050814" stroke="#3B5BB5"/>`,
  );
  // A flat ground and a palette keep the file small enough for a README.
  const ground = svg(
    screens.at(-1)!.left + SCREEN.width + MARGIN,
    SCREEN.height + 2 * MARGIN,
    `<rect width="100%" height="100%" fill="#172554"/>${phones.join('')}`,
  );
  return sharp(ground).composite(screens).png({ palette: true, effort: 10 }).toBuffer();
}
