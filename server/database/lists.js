// A list as one parameter, so that a query's SQL is the same whatever the list's length.
import { sql } from 'kysely';
import { isPostgres } from './postgres.js';

export const listParameter = (db, values) => (isPostgres(db) ? values : JSON.stringify(values));

export const inList = (db, column, parameter) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(${parameter})`
    : sql`${sql.ref(column)} in (select value from json_each(${parameter}))`;
