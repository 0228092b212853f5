import type { SignedIn } from '@bluehour/core/api/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type AccountCache, openAccountCache } from './account-cache';
import { secretStore } from './secret-store';
import { openVisitStore, type VisitStore } from './visit-store';

const SESSION_KEY = 'session';

/** The signed-in account, with all that this device keeps for it. */
export interface DeviceAccount extends SignedIn {
  cache: AccountCache;
  visits: VisitStore;
}

async function openAccount(session: SignedIn): Promise<DeviceAccount> {
  const [cache, visits] = await Promise.all([
    openAccountCache(session.profile.id),
    openVisitStore(session.profile.id),
  ]);
  return { ...session, cache, visits };
}

export async function restoreAccount(): Promise<DeviceAccount | null> {
  const stored = await secretStore.read(SESSION_KEY);
  return stored ? openAccount(JSON.parse(stored)) : null;
}

export async function rememberAccount({ token, profile }: SignedIn): Promise<DeviceAccount> {
  await secretStore.write(SESSION_KEY, JSON.stringify({ token, profile }));
  return openAccount({ token, profile });
}

/** The cart outlives a sign-out, for its own account alone: it may hold the key of a payment in doubt. */
export async function forgetAccount(
  { cache, profile, token }: DeviceAccount,
  why: 'signed_out' | 'deleted',
): Promise<void> {
  await cache.erase();
  // Another browser tab may have signed in since.
  if ((await secretStore.read(SESSION_KEY))?.includes(token)) await secretStore.erase(SESSION_KEY);
  if (why === 'deleted') {
    await AsyncStorage.multiRemove(
      (await AsyncStorage.getAllKeys()).filter((key) => key.endsWith(profile.id)),
    );
  }
}
