import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Every row of every table as text, the job queue's included, by table name. */
export async function dumpTables({ sql }) {
  const tables = await sql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const dump = {};
  for (const { name } of tables)
    dump[name] = (await sql(`select each_row::text from ${name} each_row`))
      .map((row) => row.each_row)
      .join('\n');
  return dump;
}

/** The bytes of every file in the media folder. */
export async function storedFiles({ environment }) {
  const entries = await readdir(environment.MEDIA_DIR, { recursive: true, withFileTypes: true });
  return Promise.all(
    entries
      .filter((entry) => entry.isFile())
      .map((file) => readFile(join(file.parentPath, file.name))),
  );
}
