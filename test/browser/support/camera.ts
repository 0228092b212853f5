import { rename, writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];

/** Writes the one-frame video that Chromium plays as its camera, from the next time it is opened. */
export async function pointCameraAt(videoFile, subject) {
  const picture =
    typeof subject === 'string'
      ? await QRCode.toBuffer(subject, { margin: 8, width: HEIGHT })
      : subject;
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .flatten()
    .greyscale()
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(`${videoFile}.new`, Buffer.concat([header, brightness, noColour]));
  await rename(`${videoFile}.new`, videoFile);
}
