import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytes } from 'expo-crypto';
import type { Vault } from '../vault/types';

const TOKEN_BYTES = 32;

export interface Identity {
  /** Null if the token could not be read just now. */
  fingerprint: string | null;
  token(): Promise<string>;
}

/** A token with no lists is left from an earlier install, and is replaced. A read that throws never replaces one. */
export async function openIdentity(vault: Vault, { isNewInstall }: { isNewInstall: boolean }): Promise<Identity> {
  let known: string | null = null;
  let loading: Promise<string> | null = null;

  async function load(): Promise<string> {
    const stored = isNewInstall ? null : await vault.read();
    if (stored !== null) return stored;
    const made = Array.from(getRandomBytes(TOKEN_BYTES), (byte) => byte.toString(16).padStart(2, '0')).join('');
    await vault.write(made);
    return made;
  }

  async function token(): Promise<string> {
    known ??= await (loading ??= load().finally(() => (loading = null)));
    return known;
  }

  const fingerprint = await token().then(
    (secret) => digestStringAsync(CryptoDigestAlgorithm.SHA256, `fingerprint:${secret}`),
    () => null,
  );
  return { fingerprint, token };
}
