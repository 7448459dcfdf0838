export type VaultKey = 'member-token' | 'unused-token';

/** Keeps the member token. `read` resolves to null when there is nothing, and rejects when it cannot tell. */
export interface Vault {
  read(key: VaultKey): Promise<string | null>;
  write(key: VaultKey, value: string): Promise<void>;
}
