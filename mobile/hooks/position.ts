import { MINUTE_MS } from '@bluehour/core/wall-time';
import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { KEPT_OFFLINE } from '@/services/account-cache';

export interface Position {
  lat: number;
  lng: number;
}

/** `blocked` is a refusal that only the system's settings can undo. */
export type PositionProblem = 'denied' | 'blocked' | 'unavailable';

interface Whereabouts {
  position?: Position;
  problem?: PositionProblem;
}

// About ten metres: enough for distances, and a phone at rest keeps the same value.
const rounded = (degrees: number): number => Number(degrees.toFixed(4));

async function locate(): Promise<Whereabouts> {
  const current = await Location.getForegroundPermissionsAsync();
  const permission =
    current.status === 'undetermined'
      ? await Location.requestForegroundPermissionsAsync()
      : current;
  if (!permission.granted) return { problem: permission.canAskAgain ? 'denied' : 'blocked' };
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
  return { position: { lat: rounded(coords.latitude), lng: rounded(coords.longitude) } };
}

/** The last known position at once, then the current one. Nothing waits for either. */
export function useWhereabouts(): Whereabouts & { askAgain(): Promise<boolean> } {
  const { data, refetch } = useQuery({
    queryKey: ['position'],
    queryFn: () => locate().catch((): Whereabouts => ({ problem: 'unavailable' })),
    networkMode: 'always',
    staleTime: ({ state }) => (state.data?.position ? 2 * MINUTE_MS : 0),
    meta: KEPT_OFFLINE,
  });

  async function askAgain(): Promise<boolean> {
    await Location.requestForegroundPermissionsAsync().catch(() => {});
    return (await refetch()).data?.position !== undefined;
  }
  return { ...data, askAgain };
}
