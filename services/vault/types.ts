/** Keeps the member token. `read` resolves to null when there is none, and rejects when it cannot tell. */
export interface Vault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
}

export const TOKEN_KEY = 'member-token';
