import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

/** Keeps Expo's command line from calling home, or downloading its debugger. */
export const EXPO_OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface AppExport {
  project: 'mobile' | 'dev/phone';
  platforms: ('web' | 'ios' | 'android')[];
  /** Inside the project, as Expo demands. */
  folder: string;
  settings: Record<string, string>;
}

export async function runExpo(
  project: AppExport['project'],
  args: string[],
  settings: AppExport['settings'],
): Promise<string> {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], {
    cwd: new URL(`../${project}`, import.meta.url),
    env: { ...process.env, ...EXPO_OFFLINE, ...settings, NODE_ENV: 'production' },
  });
  return stdout;
}

/** Bundles the app's JavaScript. No Apple or Android SDK is needed. */
export async function exportApp({
  project,
  platforms,
  folder,
  settings,
}: AppExport): Promise<void> {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  await runExpo(
    project,
    ['export', ...platformFlags, '--no-bytecode', '--output-dir', folder],
    settings,
  );
}
