import type { Order } from '@bluehour/core/api/orders';
import type { UseQueryResult } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { AppState, Platform, Vibration } from 'react-native';
import bellSound from '@/assets/sounds/new-order.wav';
import { useOnline } from './online';

const BUZZ_PATTERN = [0, 250, 120, 250];

/** A browser allows neither sound nor vibration before the first touch. */
function isSoundAllowed(): boolean {
  return Platform.OS !== 'web' || navigator.userActivation.hasBeenActive;
}

function onAnyClick(listener: () => void): () => void {
  if (Platform.OS !== 'web') return () => {};
  addEventListener('click', listener, true);
  return () => removeEventListener('click', listener, true);
}

export function useSoundAllowed(): boolean {
  return useSyncExternalStore(onAnyClick, isSoundAllowed);
}

export function useHasLostServer(queue: UseQueryResult): boolean {
  return !useOnline() || queue.isError;
}

/** Rings and vibrates when an order joins the queue, and when the queue loses the server. */
export function useQueueBell(queue: UseQueryResult<Order[]>): void {
  const bell = useAudioPlayer(bellSound);
  const knownIds = useRef<Set<string>>(null);
  const lost = useHasLostServer(queue);
  const orders = queue.data;

  const ring = useEffectEvent(() => {
    if (!isSoundAllowed()) return;
    Vibration.vibrate(BUZZ_PATTERN);
    void bell.seekTo(0).then(() => bell.play());
  });

  useEffect(() => {
    // The bar's music may be playing from this very device, and its switch may be on silent.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
      () => {},
    );
  }, []);

  useEffect(() => {
    if (!orders) return;
    const known = knownIds.current;
    knownIds.current = new Set(orders.map(({ id }) => id));
    if (known && orders.some(({ id }) => !known.has(id))) ring();
  }, [orders]);

  useEffect(() => {
    if (lost) ring();
  }, [lost]);
}

export function useScreenKeptAwake(): void {
  useEffect(() => {
    // A browser may refuse, and drops the lock whenever its tab is hidden.
    const keepAwake = (): void => void activateKeepAwakeAsync().catch(() => {});
    keepAwake();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && keepAwake(),
    );
    return () => {
      subscription.remove();
      deactivateKeepAwake().catch(() => {});
    };
  }, []);
}
