import { causeOf, refuse } from '../explain-failure';
import { readFileUpTo } from '../files';
import { quoted } from '../wording';

export const MAX_SHEET_MEGABYTES = 5;

const SAVE_AS_CSV = 'Save it as "CSV UTF-8"';
const ENCODING_EXAMPLES = '--encoding windows-1252 or --encoding utf-16le';

function decode(path: string, bytes: Buffer, encoding: string): string {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // As a stream, because otherwise Node 20 reads windows-1252 as Latin-1 and loses € and dashes.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch (error) {
    refuse(
      error instanceof RangeError
        ? `${quoted(encoding)} is not a known encoding. Try ${ENCODING_EXAMPLES}.`
        : `${path} is not ${encoding.toUpperCase()} text. ${SAVE_AS_CSV}, or name its encoding, such as ${ENCODING_EXAMPLES}.`,
    );
  }
}

/** The file's text, with every line ending in \n. */
export async function readSheetText(path: string, encoding: string): Promise<string> {
  if (/\.(xls[xmb]?|ods|numbers|pdf|docx?)$/i.test(path))
    refuse(`${path} is not a CSV file. ${SAVE_AS_CSV} first.`);
  const bytes = await readFileUpTo(path, MAX_SHEET_MEGABYTES).catch((error: unknown) =>
    refuse(`${path}: ${causeOf(error)}`),
  );
  return decode(path, bytes, encoding).replace(/\r\n?/g, '\n');
}
