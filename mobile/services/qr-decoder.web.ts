import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = {
  locateFile: (): string => Asset.fromModule(decoderFile as unknown as string).uri,
};

/** Points the camera's decoder at our own copy. By default it would fetch one from a CDN. */
export async function loadQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
