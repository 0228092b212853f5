import { resolve } from 'node:path';
import type { MediaStore } from '../adapters/media/media-store';
import type { Context } from '../context';
import { createLog } from '../log';
import type { OpenContext } from '../open-context';
import { databaseSettings, mediaSettings, readSettings } from '../settings';
import { findVenueRecord, type VenueRecord } from '../venues/venue-records';
import { refuseConnection } from './explain-failure';
import { printable } from './wording';

// The audit reads every order and transaction.
const STATEMENT_TIMEOUT_MS = 600_000;

export interface Terminal {
  environment: Record<string, string | undefined>;
  /** Where the paths that the operator types start from. */
  folder: string;
  writeOut(text: string): void;
  writeErr(text: string): void;
  now?: () => Date;
}

/** What a command works with. Each part opens on first use, so help needs no settings. */
export interface Desk extends Pick<Terminal, 'environment'> {
  open(): Promise<Context>;
  openVenue(idOrName: string): Promise<{ context: Context; venue: VenueRecord }>;
  openMedia(): Promise<MediaStore>;
  pathTo(typedPath: string): string;
  say(lines: string | string[]): void;
  warn(lines: string | string[]): void;
  close(): Promise<void>;
}

async function connect({ environment, now }: Terminal): Promise<OpenContext> {
  const settings = readSettings(databaseSettings, environment);
  const { openContext } = await import('../open-context');
  return openContext(settings, {
    log: createLog('silent'),
    now,
    poolSize: 2,
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
  }).catch(refuseConnection);
}

async function connectMedia({ environment }: Terminal): Promise<MediaStore> {
  const settings = readSettings(mediaSettings, environment);
  const { openMediaStore } = await import('../adapters/media/drive-store');
  return openMediaStore(settings);
}

function toText(lines: string | string[]): string {
  return [lines]
    .flat()
    .map((line) => `${printable(line)}\n`)
    .join('');
}

export function createDesk(terminal: Terminal): Desk {
  let context: OpenContext | undefined;
  let media: MediaStore | undefined;
  const open = async (): Promise<Context> => (context ??= await connect(terminal));
  return {
    environment: terminal.environment,
    open,
    async openVenue(idOrName) {
      const opened = await open();
      return { context: opened, venue: await findVenueRecord(opened, idOrName) };
    },
    openMedia: async () => (media ??= await connectMedia(terminal)),
    pathTo: (typedPath) => resolve(terminal.folder, typedPath),
    say: (lines) => terminal.writeOut(toText(lines)),
    warn: (lines) => terminal.writeErr(toText(lines)),
    close: async () => context?.close(),
  };
}
