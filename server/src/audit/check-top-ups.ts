import { HOUR_MS } from '@bluehour/core/wall-time';
import { and, eq, isNotNull, lt, or } from 'drizzle-orm';
import { profiles, walletTransactions } from '../db/schema';
import type { AuditFinding, Books } from './finding';

// By then the sweep has had several tries at settling it.
const STUCK_AFTER_MS = HOUR_MS;

/** Top-ups that carry an alert, or that nothing has settled. */
export async function checkTopUps({ db, at, money }: Books): Promise<AuditFinding[]> {
  const { id, providerRef, amountMinor, status, alert, createdAt } = walletTransactions;
  const isStuck = and(
    eq(status, 'pending'),
    lt(createdAt, new Date(at.getTime() - STUCK_AFTER_MS)),
  );
  const rows = await db
    .select({ id, providerRef, amountMinor, alert, email: profiles.email })
    .from(walletTransactions)
    .leftJoin(profiles, eq(profiles.id, walletTransactions.profileId))
    .where(or(isNotNull(alert), isStuck))
    .orderBy(createdAt);

  return rows.map((row) => {
    const topUp = `Top-up ${row.providerRef ?? row.id} of ${money(row.amountMinor)} by ${row.email ?? 'a deleted account'}`;
    return row.alert === null
      ? { check: 'stuck-top-up', message: `${topUp} has been pending for over an hour` }
      : { check: 'top-up-alert', message: `${topUp}: ${row.alert}` };
  });
}
