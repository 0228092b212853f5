import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../dev/export-app';
import { findDevTraces, listOwnSources, readBuiltFiles } from './find-dev-traces';

const run = randomUUID();
const folder = fileURLToPath(new URL(`../../mobile/.data/export-${run}`, import.meta.url));
// New on every run, so an address that Metro's cache kept from the last run cannot pass.
const API_URL = `https://${run}.example.com`;
const COLD_EXPORT_MS = 15 * 60_000;

beforeAll(async () => {
  const flags = ['--platform', 'all', '--no-bytecode', '--source-maps', '--output-dir', folder];
  await runExpo('mobile', ['export', ...flags], { API_URL });
}, COLD_EXPORT_MS);

afterAll(() => rm(folder, { recursive: true, force: true }));

test('the exports hold no stand-in and no test login', async () => {
  expect(await findDevTraces(folder)).toEqual([]);
});

describe.each(['web', 'ios', 'android'])('the %s export', (platform) => {
  const scripts = join(folder, '_expo/static/js', platform);

  test("holds that platform's own push service and token store", async () => {
    const twin = platform === 'web' ? '.web' : '';
    const sources = await listOwnSources(scripts);
    expect(sources).toContain(`mobile/services/device-push${twin}.ts`);
    expect(sources).toContain(`mobile/services/secret-store${twin}.ts`);
  });
});

test('the web export talks to the address that it was built with', async () => {
  const scripts = await readBuiltFiles(join(folder, '_expo/static/js/web'), /\.js$/);
  expect(scripts.some((script) => script.includes(API_URL))).toBe(true);
});
