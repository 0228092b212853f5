import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context';
import { databaseUnavailable } from '../db/database';
import { rateLimits } from '../db/schema';
import { tooOften } from '../refusal';
import { keyedHash } from './secrets';

export interface CodeAsker {
  email: string;
  ip: string;
}

type Action = 'codes' | 'wrong codes' | 'social sign-ins';

/**
 * Per hour. Checked in this order, so that one stranger runs out long before an address is locked,
 * and a whole bar can share one IP address.
 */
const ALLOWANCES: { scope: (keyof CodeAsker)[]; points: Partial<Record<Action, number>> }[] = [
  { scope: ['email', 'ip'], points: { codes: 5, 'wrong codes': 10 } },
  { scope: ['email'], points: { codes: 20, 'wrong codes': 30 } },
  { scope: ['ip'], points: { codes: 1000, 'wrong codes': 2000, 'social sign-ins': 1000 } },
];

function countersFor({ db, settings }: ServerContext, action: Action, asker: Partial<CodeAsker>) {
  return ALLOWANCES.filter(({ points }) => action in points).map(({ scope, points }) => ({
    scope,
    key: keyedHash(
      settings.SECRET_KEY,
      action,
      ...scope.flatMap((part) => [part, asker[part] ?? '']),
    ),
    limiter: new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      points: points[action]!,
      duration: 3600,
    }),
  }));
}

export async function spendAllowance(
  context: ServerContext,
  action: Action,
  asker: Partial<CodeAsker>,
): Promise<void> {
  for (const { limiter, key } of countersFor(context, action, asker)) {
    await limiter.consume(key).catch((failure: unknown) => {
      throw failure instanceof RateLimiterRes
        ? tooOften(action, failure.msBeforeNext)
        : databaseUnavailable(failure);
    });
  }
}

/** A code that never left must not count against the person waiting for it. */
export async function returnCodeAllowance(context: ServerContext, asker: CodeAsker): Promise<void> {
  const counters = countersFor(context, 'codes', asker).filter(({ scope }) =>
    scope.includes('email'),
  );
  await Promise.allSettled(counters.map(({ limiter, key }) => limiter.reward(key)));
}

/** The IP address's count stays, or a stranger could clear it by signing in to an account of their own. */
export async function resetAllowances(context: ServerContext, asker: CodeAsker): Promise<void> {
  const counters = [
    ...countersFor(context, 'codes', asker),
    ...countersFor(context, 'wrong codes', asker),
  ];
  await Promise.allSettled(
    counters
      .filter(({ scope }) => scope.includes('email'))
      .map(({ limiter, key }) => limiter.delete(key)),
  );
}
