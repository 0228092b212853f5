import { type BluehourApi, failedWith } from './api';
import { secretStore } from './secret-store';

const TOKEN_KEY = 'signing-out';

/**
 * Ends a session on the server. Offline, the token is kept for that alone, since until then the
 * account's notices would go on reaching this phone.
 */
export async function signOutOnServer(api: BluehourApi, token: string): Promise<void> {
  await secretStore.write(TOKEN_KEY, token);
  await finishPendingSignOut(api);
}

export async function finishPendingSignOut(api: BluehourApi): Promise<void> {
  const token = await secretStore.read(TOKEN_KEY);
  if (!token) return;
  const ended = await api.call('POST /auth/sign-out', {}, token).then(
    () => true,
    (error: unknown) => failedWith(error, 'not_signed_in'),
  );
  if (ended) await secretStore.erase(TOKEN_KEY);
}
