import type { Kysely } from 'kysely';

/** SQLite has no booleans. */
type Flag = 0 | 1;

interface Row {
  notebook_id: string;
  id: string;
  version: number;
  data: string;
  notes: string | null;
}

export interface Tables {
  schema_version: { version: number };
  /** Always one row. */
  current_epoch: { epoch: string };
  notebooks: { id: string; version: number; roster_version: number; epoch: string; past_epochs: string };
  shares: {
    id: string;
    notebook_id: string;
    store_id: string | null;
    secret_hash: string;
    stopped: Flag;
    /** JSON: a share's members are only ever read and written together. */
    members: string;
  };
  stores: Row;
  items: Row & { store_id: string | null; is_open: Flag };
  installs: { day: string; id: string };
}

export type Db = Kysely<Tables>;
