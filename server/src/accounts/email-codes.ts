import { randomInt, randomUUID } from 'node:crypto';
import { LIMITS } from '@bluehour/core/limits';
import { MINUTE_MS } from '@bluehour/core/wall-time';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { type Executor, inTransaction } from '../db/database';
import { emailChallenges } from '../db/schema';
import { Refusal } from '../refusal';
import {
  type CodeAsker,
  resetAllowances,
  returnCodeAllowance,
  spendAllowance,
} from './code-limits';
import { keyedHash } from './secrets';

const VALID_MINUTES = 10;
const MAX_TRIES = 5;

/** `profileId` is set when the code confirms that profile's new address, and null for signing in. */
export async function sendEmailCode(
  context: ServerContext,
  asker: CodeAsker,
  profileId: string | null,
): Promise<{ challengeId: string }> {
  const { db, mailer, settings, now } = context;
  await spendAllowance(context, 'codes', asker);

  const id = randomUUID();
  const code = String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(
    LIMITS.signInCodeDigits,
    '0',
  );
  const expiresAt = new Date(now().getTime() + VALID_MINUTES * MINUTE_MS);
  await db.insert(emailChallenges).values({
    id,
    email: asker.email,
    codeHmac: keyedHash(settings.SECRET_KEY, id, code),
    profileId,
    expiresAt,
  });

  const purpose = profileId ? 'confirm your new email address' : 'sign in';
  const text = `Enter ${code} in the Bluehour app to ${purpose}.\n\nIt works once, for ${VALID_MINUTES} minutes. If you did not ask for it, ignore this email and share the code with nobody.`;
  await mailer
    .send({ to: asker.email, subject: `${code} is your Bluehour code`, text })
    .catch(async (cause: unknown) => {
      await db.delete(emailChallenges).where(eq(emailChallenges.id, id));
      await returnCodeAllowance(context, asker);
      throw new Refusal(
        'unavailable',
        'We could not send the email. Check the address and try again.',
        { cause },
      );
    });
  return { challengeId: id };
}

export interface CodeAnswer {
  challengeId: string;
  code: string;
  ip: string;
}

/** Uses the code up in the same transaction as `onProven`, so a failure there leaves it usable. */
export async function redeemEmailCode<Result>(
  context: ServerContext,
  { challengeId, code, ip }: CodeAnswer,
  profileId: string | null,
  onProven: (tx: Executor, email: string) => Promise<Result>,
): Promise<Result> {
  const { db, settings, now } = context;
  const thisChallenge = eq(emailChallenges.id, challengeId);

  // The try is counted before the code is compared, so simultaneous guesses get no extra ones.
  const [challenge] = await db
    .update(emailChallenges)
    .set({ tries: sql`${emailChallenges.tries} + 1` })
    .where(
      and(
        thisChallenge,
        profileId ? eq(emailChallenges.profileId, profileId) : isNull(emailChallenges.profileId),
        lt(emailChallenges.tries, MAX_TRIES),
        gt(emailChallenges.expiresAt, now()),
      ),
    )
    .returning({ email: emailChallenges.email });
  if (!challenge) throw new Refusal('wrong_code', 'That code no longer works. Ask for a new one.');
  const asker = { email: challenge.email, ip };
  await spendAllowance(context, 'wrong codes', asker);

  const result = await inTransaction(db, async (tx) => {
    const { rowCount } = await tx
      .delete(emailChallenges)
      .where(
        and(
          thisChallenge,
          eq(emailChallenges.codeHmac, keyedHash(settings.SECRET_KEY, challengeId, code)),
        ),
      );
    if (!rowCount)
      throw new Refusal('wrong_code', 'That code is not right. Check the latest email.');
    return onProven(tx, challenge.email);
  });
  await resetAllowances(context, asker);
  return result;
}
