import type { Sql } from '../model/ports';
import { Problem } from '../sync/problem';

export async function inTransaction(sql: Sql, work: () => Promise<void>): Promise<void> {
  try {
    await sql.exec('BEGIN IMMEDIATE');
    await work();
    await sql.exec('COMMIT');
  } catch (cause) {
    // After some errors, a full disk among them, SQLite has rolled back already and refuses to do it again.
    await sql.exec('ROLLBACK').catch(() => {});
    throw new Problem('save-failed', { cause });
  }
}
