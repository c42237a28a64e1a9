import type pg from 'pg';

const HOME_TABLES = ['records', 'files'];

/** Delays some commits, so that a write which started earlier can become visible later. */
export async function installSlowCommits(pool: pg.Pool) {
  await pool.query(`
    create function delay_commit() returns trigger language plpgsql as $$
    begin
      if abs(hashtext(new.data::text)) % 6 = 0 then perform pg_sleep(0.03); end if;
      return null;
    end $$;
    create constraint trigger delay_commit after insert or update on records
    deferrable initially deferred for each row execute function delay_commit()`);
}

/** Takes a snapshot of one home, and returns the function that restores it under a new epoch. */
export async function backUpHome(pool: pg.Pool, homeId: string) {
  const tableColumns = HOME_TABLES.map(
    (table) => `(select json_agg(t) from ${table} t where home_id = $1) as ${table}`,
  );
  const [backup] = (await pool.query(`select version, ${tableColumns} from homes where id = $1`, [homeId])).rows;

  return async function restoreHome() {
    const client = await pool.connect();
    try {
      await client.query('begin');
      await client.query('update homes set version = $2, epoch = gen_random_uuid() where id = $1', [
        homeId,
        backup.version,
      ]);
      for (const table of HOME_TABLES) {
        await client.query(`delete from ${table} where home_id = $1`, [homeId]);
        await client.query(`insert into ${table} select * from json_populate_recordset(null::${table}, $1)`, [
          JSON.stringify(backup[table] ?? []),
        ]);
      }
      await client.query('commit');
    } finally {
      client.release();
    }
  };
}
