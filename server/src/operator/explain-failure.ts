import { DrizzleQueryError } from 'drizzle-orm';
import { Refusal } from '../refusal';
import { SettingsError } from '../settings';

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'there is no such file or folder',
  ENOTDIR: 'there is no such file or folder',
  EISDIR: 'this is a folder, not a file',
  EACCES: 'you do not have permission to use it',
  EBUSY: 'another program has it open',
  ENOSPC: 'the disk is full',
};

/** Stops the command with a message, and perhaps a list under it. */
export function refuse(message: string, lines: string[] = []): never {
  throw new Refusal('invalid_input', message, { details: { lines } });
}

export function causeOf(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (!(error instanceof Error)) return String(error);
  if (error.cause) return causeOf(error.cause);
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  return FILE_FAULTS[(error as NodeJS.ErrnoException).code ?? ''] ?? error.message;
}

export function refuseConnection(error: unknown): never {
  if (error instanceof SettingsError) throw error;
  refuse('The database could not be opened. Check DATABASE_URL, and that PostgreSQL is running.', [
    causeOf(error),
  ]);
}

/** Lines for someone who is not a programmer: never a stack trace or a query. */
export function explainFailure(error: unknown): string[] {
  if (error instanceof SettingsError) return error.message.split('\n');
  if (error instanceof Refusal) {
    const lines = error.cause ? [causeOf(error.cause)] : ((error.details?.lines ?? []) as string[]);
    return [error.message, ...lines.map((line) => `  ${line}`)];
  }
  if (error instanceof DrizzleQueryError)
    return [`The database could not do this: ${causeOf(error)}`];
  if (error instanceof Error && 'path' in error) return [`${error.path}: ${causeOf(error)}`];
  return [`The command could not finish: ${causeOf(error)}`];
}
