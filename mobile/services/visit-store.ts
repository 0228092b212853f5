import type { Seat } from '@bluehour/core/api/menus';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { TABLE_REMEMBERED_MS } from '@/constants/timings';
import type { Visit } from '@/types/visit';

export type Visits = Record<string, Visit>;

/** One account's tables and carts, by venue, kept on the device. */
export interface VisitStore {
  read(): Visits;
  subscribe(listener: () => void): () => void;
  /** Another table of the same venue takes the cart with it. */
  sitAt(seat: Seat, tableCode: string, now: number): void;
  update(venueId: string, change: Partial<Visit>): void;
  /** Resolves once all changes so far are on disk, and rejects if they cannot be written. */
  saved(): Promise<void>;
}

export async function openVisitStore(profileId: string): Promise<VisitStore> {
  const storageKey = `visits:${profileId}`;
  const listeners = new Set<() => void>();
  let visits: Visits = JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '{}');
  let lastWrite = Promise.resolve();

  function put(visit: Visit): void {
    visits = { ...visits, [visit.venue.id]: visit };
    lastWrite = AsyncStorage.setItem(storageKey, JSON.stringify(visits));
    // The cart still works from memory. Paying, which needs the write, asks `saved`.
    lastWrite.catch(() => {});
    listeners.forEach((listener) => listener());
  }

  // Two tabs of one browser share the storage, and must share the cart's key too.
  if (Platform.OS === 'web') {
    addEventListener('storage', ({ key, newValue }) => {
      if (key !== storageKey) return;
      visits = JSON.parse(newValue ?? '{}');
      listeners.forEach((listener) => listener());
    });
  }

  return {
    read: () => visits,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    sitAt(seat, tableCode, now) {
      const {
        lines = [],
        payment = null,
        note = '',
        tipPercent = 0,
        scannedAt = 0,
      } = visits[seat.venue.id] ?? {};
      // Another night's tip and note could go through unnoticed.
      const extras =
        now - scannedAt < TABLE_REMEMBERED_MS ? { note, tipPercent } : { note: '', tipPercent: 0 };
      // The key stays, but a fresh scan need not hear again that an old payment was not found.
      const kept =
        payment?.outcome === 'not_found' ? { ...payment, outcome: 'refused' as const } : payment;
      put({
        ...seat,
        ...extras,
        lines,
        payment: kept,
        tableCode,
        scannedAt: now,
        confirmedAt: now,
      });
    },
    update(venueId, change) {
      const visit = visits[venueId];
      if (visit) put({ ...visit, ...change });
    },
    saved: () => lastWrite,
  };
}
