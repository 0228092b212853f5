import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomText } from '@/utils/random-text';
import { leavesOutcomeUnknown } from './api';

interface Attempt<Result> {
  /** Everything that makes two taps the same wish. */
  intent: unknown;
  send(idempotencyKey: string): Promise<Result>;
  /** Whether an earlier attempt's result has since ended, so that this tap wants a new one. */
  isOver?(result: Result): boolean;
}

/**
 * Saves an idempotency key before sending, and keeps it while the outcome is unknown, so that
 * tapping again, even after a restart, finds the first result instead of making a second.
 */
export async function sendOnce<Result>(
  profileId: string,
  action: string,
  attempt: Attempt<Result>,
): Promise<Result> {
  const storageKey = `attempt:${action}:${profileId}`;
  const intent = JSON.stringify(attempt.intent);
  const earlier: { intent: string; key: string } | null = JSON.parse(
    (await AsyncStorage.getItem(storageKey)) ?? 'null',
  );
  const key = earlier?.intent === intent ? earlier.key : randomText();
  await AsyncStorage.setItem(storageKey, JSON.stringify({ intent, key }));

  const result = await attempt.send(key).catch(async (error: unknown) => {
    if (!leavesOutcomeUnknown(error) && key !== earlier?.key)
      await AsyncStorage.removeItem(storageKey);
    throw error;
  });
  await AsyncStorage.removeItem(storageKey);
  return key === earlier?.key && attempt.isOver?.(result)
    ? sendOnce(profileId, action, attempt)
    : result;
}
