import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { inflateSync } from 'node:zlib';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** Redraws the squares of the PDF's first QR code, and reads them with the app's own decoder. */
export async function scanFirstCard(pdf) {
  const [, firstPage] = /stream\n(.*?)\nendstream/s.exec(pdf.toString('latin1'));
  const drawing = inflateSync(Buffer.from(firstPage, 'latin1')).toString('latin1');
  const [squares] = /(?:\d+ \d+ 1 1 re\n)+/.exec(drawing);
  const path = squares.replace(/(\d+ \d+) 1 1 re/g, 'M$1h1v1h-1z');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-4 -4 40 40" width="320" height="320"><path d="${path}"/></svg>`;
  const picture = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();

  const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: await readFile(decoder) } });
  return (await readBarcodes(picture, { formats: ['QRCode'] }))[0].text;
}
