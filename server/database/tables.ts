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
  notebooks: {
    id: string;
    version: number;
    roster_version: number;
    epoch: string;
    past_epochs: string;
    item_rows: number;
  };
  shares: {
    id: string;
    notebook_id: string;
    store_id: string | null;
    secret_hash: string;
    secret_seed: string | null;
    stopped: Flag;
    /** JSON: a share's members are only ever read and written together. */
    members: string;
    removals: string;
  };
  /** An index into `shares.members`, for finding a token's shares. */
  memberships: { share_id: string; token_hash: string };
  stopped_shares: { id: string };
  stores: Row;
  items: Row & { store_id: string | null; is_open: Flag };
  installs: { day: string; id: string };
  /** Empty, except while /health tries whether the disk takes writes again. */
  write_probe: { filler: string };
}

export type Db = Kysely<Tables>;
