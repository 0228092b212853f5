import sharp from 'sharp';
import { itemSvg, type ItemPictureName } from './items';
import { sceneSvg, type SceneName } from './scenes';

export type { ItemPictureName, SceneName };

function toJpeg(svg: string): Promise<Buffer> {
  // Full chroma keeps thin neon and brass lines from smearing.
  return sharp(Buffer.from(svg)).jpeg({ quality: 90, chromaSubsampling: '4:4:4' }).toBuffer();
}

/** A 1600x1000 JPEG. Variants 0 to 2 differ in lighting, viewpoint and guests. */
export function renderScene(name: SceneName, variant: number): Promise<Buffer> {
  return toJpeg(sceneSvg(name, variant));
}

/** A 1000x800 JPEG. */
export function renderItemPicture(name: ItemPictureName): Promise<Buffer> {
  return toJpeg(itemSvg(name));
}
