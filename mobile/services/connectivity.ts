import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { LIVE_POLL_MS } from '@/constants/timings';
import { type BluehourApi, failedWith } from './api';
import { finishPendingSignOut } from './pending-sign-out';

// "Offline" means no connection, or a server that does not answer. React Query's online manager
// holds that one fact: queries pause on it, and screens read it.

/** The same API, with every call's outcome telling whether the server can be reached. */
export function reportingReachability(api: BluehourApi): BluehourApi {
  return {
    ...api,
    call: (route, request, token) =>
      api.call(route, request, token).catch((error: unknown) => {
        if (failedWith(error, 'unreachable')) onlineManager.setOnline(false);
        throw error;
      }),
  };
}

/** Follows the network and the app's focus, and while offline knocks until the server answers. */
export function watchConnectivity(api: BluehourApi): () => void {
  let knocking = false;

  async function knock(): Promise<void> {
    if (knocking || onlineManager.isOnline()) return;
    knocking = true;
    await api.call('GET /health').then(
      () => onlineManager.setOnline(true),
      () => {},
    );
    knocking = false;
  }

  // Its own reachability test would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else void knock();
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    void knock();
  });
  const timer = setInterval(knock, LIVE_POLL_MS);
  const stopWaiting = onlineManager.subscribe((online) => online && finishPendingSignOut(api));
  void finishPendingSignOut(api);

  return () => {
    stopWaiting();
    stopNetInfo();
    appState.remove();
    clearInterval(timer);
  };
}
