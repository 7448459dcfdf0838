import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './tables';

/** Enough for a tick or a single row. Longer lists come in too many lengths to keep. */
export const MAX_CACHED_VALUES = 16;

/** Stands for one of a query's values while it is compiled. */
class Slot {
  constructor(readonly index: number) {}
}

/** A database or a transaction, with a fast way to run the queries that every request makes. */
export interface Session {
  db: Db;
  /**
   * Building and compiling a query costs more than running it, so `build` runs once for each name and number of
   * values. It gets stand-ins, which it may only pass on, and must take nothing else that varies.
   */
  cached<const Values extends readonly unknown[], Row>(
    name: string,
    values: Values,
    build: (values: Values) => Compilable<Row>,
  ): Promise<Row[]>;
}

/** The sessions that one call makes share their compiled queries, so they must be of one database. */
export function sessionMaker(): (db: Db) => Session {
  const compiled = new Map<string, CompiledQuery>();
  return (db) => ({
    db,
    async cached<Values extends readonly unknown[], Row>(
      name: string,
      values: Values,
      build: (values: Values) => Compilable<Row>,
    ) {
      if (values.length > MAX_CACHED_VALUES) return (await db.executeQuery(build(values).compile())).rows;
      const key = `${name} ${values.length}`;
      const query =
        compiled.get(key) ?? build(values.map((_, index) => new Slot(index)) as unknown as Values).compile();
      compiled.set(key, query);
      const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.index] : value));
      return (await db.executeQuery<Row>({ ...query, parameters })).rows;
    },
  });
}
