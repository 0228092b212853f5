import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildServer, type ServerBuild } from '../../bench/support/build-server';
import { findDevTraces } from './find-dev-traces';

let build: ServerBuild;
beforeAll(async () => {
  build = await buildServer();
});
afterAll(() => build?.remove());

test('the server build holds no stand-in and no test login', async () => {
  expect(await findDevTraces(join(build.folder, 'server'))).toEqual([]);
});

test('the same check finds them in a minified build that has them', async () => {
  const tainted = join(build.folder, 'tainted');
  const extras = ['../dev/logins.ts', '../dev/phone/local-push.ts', '--minify'];
  await promisify(execFile)(
    'npm',
    ['run', 'build', '--workspace', 'server', '--', ...extras, `--outdir=${tainted}`],
    { cwd: new URL('../..', import.meta.url) },
  );

  expect(await findDevTraces(tainted)).toEqual(
    expect.arrayContaining(['dev/logins.ts', 'dev/phone/local-push.ts', 'staff@bluehour.test']),
  );
});
