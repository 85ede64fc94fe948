// Has the database write rows as JSON, which is several times quicker than reading them as objects.
import { sql } from 'kysely';
import { isPostgres } from './postgres.js';

/** An aggregate: the text of an array with an array of cells for each row, or "[]". */
export function jsonRows(db, columns) {
  const cells = sql.join(columns.map((name) => sql.ref(name)));
  return isPostgres(db)
    ? sql`coalesce(array_to_json(array_agg(json_build_array(${cells})))::text, '[]')`
    : sql`json_group_array(json_array(${cells}))`;
}
