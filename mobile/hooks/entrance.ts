import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

/** Eases from 0 to 1 as its component appears. With motion reduced it is 1 from the start. */
export function useEntrance(durationMs: number, delayMs = 0): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(
    () =>
      progress.set(
        withDelay(
          delayMs,
          withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
        ),
      ),
    [progress, durationMs, delayMs],
  );
  return progress;
}
