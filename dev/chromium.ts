import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from '@playwright/test';
import { SetupError } from './setup-error';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const NO_CALLS_HOME = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

export function findChromium(): string {
  const named = process.env.CHROMIUM_PATH;
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = named
    ? [named]
    : folders.flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const found = candidates.find((path) => existsSync(path));
  if (!found) throw new SetupError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

export function launchChromium(args: string[] = []): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: [...NO_CALLS_HOME, ...args] });
}
