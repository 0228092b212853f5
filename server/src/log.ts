import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

interface LoggedError {
  message: string;
  code?: unknown;
  stack?: string;
  cause?: LoggedError;
}

/** Only these fields: Drizzle's message and PostgreSQL's detail both quote the query's values. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { message: 'Something other than an Error was thrown' };
  const cause = error.cause instanceof Error ? describeError(error.cause) : undefined;
  if (error instanceof DrizzleQueryError)
    return { message: `Failed query: ${error.query.slice(0, 200)}`, cause };
  const code = 'code' in error ? error.code : undefined;
  return { message: error.message, code, stack: error.stack, cause };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
