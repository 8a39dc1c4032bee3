/** These sum over all members, so any member's request can change them. */
const COUNTER_TABLE_NAMES = ['challenge_counters', 'last_trained_counts', 'streak_counts'];

/** Every row of the owner or of their coach has one of these ids in some column. */
export function listOwnedIds({ owner, coach, sharedLog, challenge, draftChallenge }) {
  return [owner.userId, coach.userId, coach.coachId, sharedLog.id, challenge.id, draftChallenge.id];
}

/** Returns a function that lists the rows of the owner and of their coach in every table. */
export async function createOwnedRowReader(server) {
  const tables = await server.runSql(
    `select table_name, string_agg(column_name, ', ') as id_columns
     from information_schema.columns
     join pg_tables on (schemaname, tablename) = (table_schema, table_name)
     where table_schema = 'public' and data_type = 'uuid' and table_name <> all ($1)
     group by table_name`,
    [COUNTER_TABLE_NAMES],
  );
  // A caller may change a row that names both users, such as their friendship.
  const selects = tables.map(
    ({ tableName, idColumns }) =>
      `select '${tableName} ' || (to_jsonb(${tableName}) - 'member_count')::text as row_text
       from ${tableName}
       where array[${idColumns}] && $1::uuid[]
         and not array[${idColumns}] && array[$2::uuid]`,
  );
  const statement = `${selects.join(' union all ')} order by row_text`;

  return (scenario, caller) => server.runSql(statement, [listOwnedIds(scenario), caller.userId]);
}
