import type { Order } from '@bluehour/core/api/orders';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef } from 'react';
import { AppState, Platform, Vibration } from 'react-native';
import bellSound from '@/assets/sounds/new-order.wav';

const BUZZ_PATTERN = [0, 250, 120, 250];

/** Rings and vibrates when an order joins the queue. */
export function useNewOrderBell(queue: Order[] | undefined): void {
  const bell = useAudioPlayer(bellSound);
  const knownIds = useRef<Set<string>>(null);

  useEffect(() => {
    // The bar's music may be playing from this very device, and its switch may be on silent.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
      () => {},
    );
  }, []);

  useEffect(() => {
    if (!queue) return;
    const known = knownIds.current;
    knownIds.current = new Set(queue.map(({ id }) => id));
    // A browser allows neither sound nor vibration before the first touch.
    const allowed = Platform.OS !== 'web' || navigator.userActivation.hasBeenActive;
    if (!allowed || !known || queue.every(({ id }) => known.has(id))) return;
    Vibration.vibrate(BUZZ_PATTERN);
    void bell.seekTo(0).then(() => bell.play());
  }, [queue, bell]);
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
