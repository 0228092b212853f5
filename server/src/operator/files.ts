import { readFile, stat } from 'node:fs/promises';
import { causeOf, refuse } from './explain-failure';

const MEGABYTE = 1024 * 1024;

/** A refusal gives the cause alone, for the caller to say which file or cell it is about. */
export async function readFileUpTo(path: string, megabytes: number): Promise<Buffer> {
  try {
    if ((await stat(path)).size <= megabytes * MEGABYTE) return await readFile(path);
  } catch (error) {
    refuse(causeOf(error));
  }
  refuse(`it is larger than the limit of ${megabytes} MB`);
}
