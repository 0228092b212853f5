import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../context';
import { saveInBatches, takeTurnsOn } from '../db/bulk-writes';
import { inTransaction } from '../db/database';
import { menuCategories, menuItems } from '../db/schema';
import { type ItemDraft, type MenuImport, planImport } from './plan-import';
import { selectCategories, selectStoredItems } from './stored-menu';

function unsaved<Row extends { id: string }>(planned: Row[], stored: Row[]): Row[] {
  const storedById = new Map(stored.map((row) => [row.id, row]));
  return planned.filter((row) => !isDeepStrictEqual(row, storedById.get(row.id)));
}

/** Makes the drafts the venue's whole menu, all or nothing. Other items are retired, never deleted. */
export function importMenu(
  { db }: Context,
  venueId: string,
  drafts: ItemDraft[],
  { dryRun }: { dryRun: boolean },
): Promise<MenuImport> {
  return inTransaction(db, async (tx) => {
    await takeTurnsOn(tx, `menu ${venueId}`);
    // Locked, so that a sold-out mark made during the import is not written over.
    const items = await selectStoredItems(tx, venueId).for('no key update', { of: menuItems });
    const categories = await selectCategories(tx, venueId);
    const plan = planImport(venueId, { categories, items }, drafts);

    const { added, changed, retired, reordered } = plan.result;
    const differs = reordered || added.length + changed.length + retired.length > 0;
    if (differs && !dryRun) {
      const itemRows = unsaved(plan.items, items).map(({ category, ...row }) => row);
      await saveInBatches(tx, menuCategories, unsaved(plan.categories, categories));
      await saveInBatches(tx, menuItems, itemRows);
    }
    return plan.result;
  });
}
