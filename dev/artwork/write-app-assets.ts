// Rewrites the app's committed icons and sound: npx tsx dev/artwork/write-app-assets.ts
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { marks } from './brand/mark';
import { serviceBellWav } from './brand/service-bell';

const ASSETS = new URL('../../mobile/assets/', import.meta.url);

const IMAGES = [
  // The App Store refuses an icon that has an alpha channel.
  { name: 'icon', svg: marks.appIcon, size: 1024, opaque: true },
  { name: 'adaptive-background', svg: marks.adaptiveBackground, size: 1024, opaque: true },
  { name: 'adaptive-foreground', svg: marks.adaptiveForeground, size: 1024 },
  { name: 'adaptive-monochrome', svg: marks.adaptiveMonochrome, size: 1024 },
  { name: 'mark', svg: marks.roundel, size: 512 },
  { name: 'notification-icon', svg: marks.notification, size: 96 },
  { name: 'favicon', svg: marks.favicon, size: 48 },
];

async function writeAsset(path: string, bytes: Buffer): Promise<void> {
  const file = new URL(path, ASSETS);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, bytes);
  console.log(`${path}: ${bytes.length} bytes`);
}

for (const { name, svg, size, opaque } of IMAGES) {
  const image = sharp(Buffer.from(svg)).resize(size);
  if (opaque) image.removeAlpha();
  await writeAsset(`images/${name}.png`, await image.png({ compressionLevel: 9 }).toBuffer());
}
await writeAsset('sounds/new-order.wav', serviceBellWav());
