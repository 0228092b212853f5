import { LIMITS } from '@bluehour/core/limits';
import { useSyncExternalStore } from 'react';
import { TABLE_REMEMBERED_MS, TABLE_TRUSTED_MS } from '@/constants/timings';
import { useSession } from '@/contexts/session';
import { useToast } from '@/contexts/toasts';
import type { Visits } from '@/services/visit-store';
import type { CartLine, Visit } from '@/types/visit';
import { itemCountOf, withLineAdded, withLineTaken } from '@/utils/cart-lines';
import { useNow } from './now';

/** Renders again only when the selected value changes, so one tap redraws one card of a long menu. */
export function useFromVisits<Value>(select: (visits: Visits) => Value): Value {
  const { visits } = useSession();
  return useSyncExternalStore(visits.subscribe, () => select(visits.read()));
}

export function useVisit(venueId: string): Visit | undefined {
  return useFromVisits((visits) => visits[venueId]);
}

/** The table scanned last, while it is remembered. Nobody sits in two venues at once. */
function currentVisitOf(visits: Visits, now: number): Visit | undefined {
  const [latest] = Object.values(visits).sort((a, b) => b.scannedAt - a.scannedAt);
  return latest && now - latest.scannedAt < TABLE_REMEMBERED_MS ? latest : undefined;
}

export function useCurrentVisit(): Visit | undefined {
  const now = useNow();
  return useFromVisits((visits) => currentVisitOf(visits, now));
}

/** The label of the guest's table at this venue, if they are at one. */
export function useTableLabelAt(venueId: string): string | undefined {
  const now = useNow();
  return useFromVisits((visits) => {
    const visit = currentVisitOf(visits, now);
    return visit?.venue.id === venueId ? visit.table.label : undefined;
  });
}

export function useCountInCart(venueId: string, menuItemId: string): number {
  return useFromVisits((visits) =>
    itemCountOf(visits[venueId]?.lines.filter((line) => line.menuItemId === menuItemId) ?? []),
  );
}

interface CartEdits {
  add(line: CartLine): void;
  take(line: Pick<CartLine, 'menuItemId' | 'options' | 'qty'>): void;
  /** Takes one from the item's latest line, whatever its options. */
  takeOneOf(menuItemId: string): void;
  reprice(line: CartLine, unitPriceMinor: number): void;
}

export function useCartEdits(venueId: string): CartEdits {
  const { visits } = useSession();
  const showToast = useToast();
  const currentLines = (): CartLine[] => visits.read()[venueId]?.lines ?? [];
  const take: CartEdits['take'] = (line) =>
    visits.update(venueId, { lines: withLineTaken(currentLines(), line) });

  return {
    take,
    add(line) {
      const lines = withLineAdded(currentLines(), line);
      if (lines) return visits.update(venueId, { lines });
      showToast({
        tone: 'amber',
        title: `${line.name} was not added`,
        body: `One order holds up to ${LIMITS.lineQuantity} each of ${LIMITS.cartLines} different things.`,
      });
    },
    reprice: (repriced, unitPriceMinor) =>
      visits.update(venueId, {
        lines: currentLines().map((line) =>
          line === repriced ? { ...line, unitPriceMinor } : line,
        ),
      }),
    takeOneOf(menuItemId) {
      const latest = currentLines().findLast((line) => line.menuItemId === menuItemId);
      if (latest) take({ ...latest, qty: 1 });
    },
  };
}

/** After an hour the guest may have moved, so they are asked before anything is sent there. */
export function useTableNeedsConfirming(venueId: string): boolean {
  const now = useNow();
  return useFromVisits((visits) => now - (visits[venueId]?.confirmedAt ?? 0) > TABLE_TRUSTED_MS);
}
