import { WEEKDAYS } from '@bluehour/core/opening-hours';

export const everyDay = (...hours) => Object.fromEntries(WEEKDAYS.map((day) => [day, hours]));

export const EVENINGS = { opening_hours: everyDay('18:00', '02:00') };

const SIZES = [
  {
    name: 'Size',
    min: 1,
    max: 1,
    options: [
      { name: 'Single', priceMinor: 0 },
      { name: 'Double', priceMinor: 300 },
    ],
  },
];

/**
 * A venue written with plain SQL, as an operator may. By default it is in Vienna and never closes.
 * `columns` overrides any column of `venues`.
 */
export async function insertVenue(sql, columns = {}) {
  async function insert(table, row) {
    const values = Object.values(row).map((value) =>
      value && typeof value === 'object' ? JSON.stringify(value) : value,
    );
    const marks = values.map((_, index) => `$${index + 1}`);
    return (
      await sql(`insert into ${table} (${Object.keys(row)}) values (${marks}) returning *`, values)
    )[0];
  }

  const { id, name } = await insert('venues', {
    name: 'The Lantern',
    address_text: '1 Canal Row',
    lat: 48.2,
    lng: 16.37,
    rating: 4.5,
    time_zone: 'Europe/Vienna',
    opening_hours: everyDay('00:00', '00:00'),
    ...columns,
  });
  const category = await insert('menu_categories', { venue_id: id, name: 'Drinks' });

  async function addItem(itemName, priceMinor, more = {}) {
    const item = await insert('menu_items', {
      category_id: category.id,
      name: itemName,
      price_minor: priceMinor,
      ...more,
    });
    return { id: item.id, name: itemName, priceMinor };
  }
  async function addTable(label) {
    const table = await insert('tables', { venue_id: id, label });
    return { id: table.id, label, qrCode: table.qr_code, code: `tbl:${table.qr_code}` };
  }

  const items = {
    negroni: await addItem('Negroni', 1200, { age_restricted: true }),
    cola: await addItem('Cola', 400),
    gin: await addItem('Gin', 800, { option_groups: SIZES }),
    stout: await addItem('Stout', 600, { available: false }),
  };
  const tables = { t4: await addTable('T4'), t9: await addTable('T9') };

  return {
    id,
    name,
    items,
    tables,
    addItem,
    /** The body of POST /orders at T4. By default, one 12.00 Negroni. */
    order: (lines = [lineOf(items.negroni)], more = {}) => ({
      tableCode: tables.t4.code,
      lines,
      ...more,
    }),
  };
}

export const lineOf = (item, qty = 1) => ({
  menuItemId: item.id,
  qty,
  unitPriceMinor: item.priceMinor,
});
