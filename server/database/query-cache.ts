import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './tables';

/** Enough for a tick or a single row. Queries with more values come in too many lengths to cache. */
export const MAX_CACHED_VALUES = 16;

/** Stands for one of a query's values while it is compiled. */
class Placeholder {
  constructor(readonly index: number) {}
}

/** A database or a transaction, with a fast way to run the queries that every request makes. */
export interface CachingDb {
  db: Db;
  /**
   * Compiling each query anew makes a pull a fifth slower, so `build` runs once for each name and number of values.
   * It gets placeholders for the values. It must put them in the query as they are, and use nothing else that varies.
   */
  cached<const Values extends readonly unknown[], Row>(
    name: string,
    values: Values,
    build: (values: Values) => Compilable<Row>,
  ): Promise<Row[]>;
}

/** One cache serves one database and its transactions. */
export function createQueryCache(): (db: Db) => CachingDb {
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
        compiled.get(key) ?? build(values.map((_, index) => new Placeholder(index)) as unknown as Values).compile();
      compiled.set(key, query);
      const parameters = query.parameters.map((value) => (value instanceof Placeholder ? values[value.index] : value));
      return (await db.executeQuery<Row>({ ...query, parameters })).rows;
    },
  });
}
