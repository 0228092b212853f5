import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

function postgresErrorIn(error: unknown): pg.DatabaseError | undefined {
  return error instanceof DrizzleQueryError && error.cause instanceof pg.DatabaseError
    ? error.cause
    : undefined;
}

export function violates(error: unknown, constraint: string): boolean {
  return postgresErrorIn(error)?.constraint === constraint;
}

export function brokeAConstraint(error: unknown): boolean {
  return postgresErrorIn(error)?.constraint !== undefined;
}

/** The statement named a row that was deleted while it ran. */
export function lostItsParentRow(error: unknown): boolean {
  return postgresErrorIn(error)?.code === '23503';
}

/** The database was unreachable, overloaded, stopping or deadlocked, so a retry may succeed. */
export function isPassingFailure(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const code = postgresErrorIn(error)?.code;
  return code === undefined || /^(08|25P03|40|53|55|57)/.test(code);
}
