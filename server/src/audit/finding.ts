import type { Executor } from '../db/database';

export interface AuditFinding {
  check: string;
  message: string;
}

/** The books as they stood at one moment. */
export interface Books {
  db: Executor;
  at: Date;
  money(amountMinor: number): string;
}
