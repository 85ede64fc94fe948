// Queries whose SQL is built once. Kysely takes several times longer to build ours than they run.
import { CompiledQuery } from 'kysely';

const SHAPES_KEPT = 500;
const sqlByDialect = new WeakMap();

/**
 * Answers the rows of `build()`, which is called only for a `shape` that is new. The shape must
 * stand for everything in the query but `values`, which are its parameters in the SQL's order.
 */
export async function runCompiled(db, shape, values, build) {
  const { adapter } = db.getExecutor();
  if (!sqlByDialect.has(adapter)) sqlByDialect.set(adapter, new Map());
  const known = sqlByDialect.get(adapter);
  if (!known.has(shape)) {
    if (known.size >= SHAPES_KEPT) known.clear();
    known.set(shape, CompiledQuery.raw(build().compile().sql));
  }
  const { sql, query, queryId } = known.get(shape);
  return (await db.executeQuery({ sql, query, queryId, parameters: values })).rows;
}
