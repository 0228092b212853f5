import { createThrowawayDatabase } from '../../dev/postgres';

/** Says once what is wrong with the database server, rather than once for each test file. */
export default async function checkPostgres() {
  await (await createThrowawayDatabase('test')).drop();
}
