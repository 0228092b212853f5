import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { TEST_LOGINS } from '../../dev/logins';
import { MERCHANT } from '../../dev/stand-ins/cards/merchant';
import { TEST_CARDS } from '../../dev/stand-ins/cards/test-cards';

const DEV_VALUES = [
  ...TEST_LOGINS.map(({ email }) => email),
  ...Object.values(TEST_CARDS).map(({ number }) => number),
  MERCHANT.apiKey,
  MERCHANT.webhookKey,
];

export async function readBuiltFiles(folder: string, named: RegExp) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => named.test(name));
  if (names.length === 0) throw new Error(`Nothing in ${folder} matches ${named}`);
  return Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')));
}

/** Our own files in a build, by their paths in the repository. Minifying cannot hide these. */
export async function listOwnSources(folder: string) {
  return (await readBuiltFiles(folder, /\.js\.map$/))
    .flatMap((map): string[] => JSON.parse(map).sources)
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(/^(\.*\/)+/, ''));
}

/** Files that are not for shipping, and test values that were copied rather than imported. */
export async function findDevTraces(folder: string) {
  const texts = await readBuiltFiles(folder, /\.(js|json|html)$/);
  return [
    ...(await listOwnSources(folder)).filter((source) => /^(dev|test|bench)\//.test(source)),
    ...DEV_VALUES.filter((value) => texts.some((text) => text.includes(value))),
  ];
}
