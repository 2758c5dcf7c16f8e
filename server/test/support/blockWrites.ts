import pg from 'pg';

import { queryOnce } from '../../../dev/server/databases';

/** Stops requests halfway, at their first write to this table, until it is released. */
export async function blockWrites(url, table) {
  const client = new pg.Client(url).on('error', () => {});
  await client.connect();
  await client.query(`begin; lock ${table} in share mode`);
  return {
    /** The connections that wait, for this table or for each other. */
    waiting: () =>
      queryOnce(
        url,
        'select pid from pg_locks join pg_stat_activity using (pid) where not granted and datname = current_database()',
      ),
    release: () => client.end(),
  };
}
