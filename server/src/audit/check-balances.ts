import { and, eq, ne, sql } from 'drizzle-orm';
import { profiles, wallets, walletTransactions } from '../db/schema';
import type { AuditFinding, Books } from './finding';

/** A balance equals the sum of its succeeded transactions. */
export async function checkBalances({ db, money }: Books): Promise<AuditFinding[]> {
  const ledgerMinor = sql`coalesce(sum(${walletTransactions.amountMinor}), 0)`.mapWith(Number);
  const rows = await db
    .select({ email: profiles.email, balanceMinor: wallets.balanceMinor, ledgerMinor })
    .from(wallets)
    .innerJoin(profiles, eq(profiles.id, wallets.profileId))
    .leftJoin(
      walletTransactions,
      and(
        eq(walletTransactions.profileId, wallets.profileId),
        eq(walletTransactions.status, 'succeeded'),
      ),
    )
    .groupBy(wallets.profileId, profiles.id)
    .having(ne(wallets.balanceMinor, ledgerMinor))
    .orderBy(profiles.email);
  return rows.map((row) => ({
    check: 'balance',
    message: `The wallet of ${row.email} holds ${money(row.balanceMinor)}, but its transactions add up to ${money(row.ledgerMinor)}`,
  }));
}
