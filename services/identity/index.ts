import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytes } from 'expo-crypto';
import type { Identity } from '../../core/model/ports';
import type { Vault } from '../vault/types';

const TOKEN_BYTES = 32;

interface TokenHolder extends Identity {
  /** For a request, so the token counts as used from then on. */
  token(): Promise<string>;
}

interface Token {
  secret: string;
  fingerprint: string;
  wasUsed: boolean;
}

const fingerprintOf = (secret: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `fingerprint:${secret}`);

async function makeToken(vault: Vault): Promise<Token> {
  const secret = Array.from(getRandomBytes(TOKEN_BYTES), (byte) => byte.toString(16).padStart(2, '0')).join('');
  const fingerprint = await fingerprintOf(secret);
  // The mark names its token, so a failure between these writes cannot make the old one seem unused.
  await vault.write('unused-token', fingerprint);
  await vault.write('member-token', secret);
  return { secret, fingerprint, wasUsed: false };
}

async function loadToken(vault: Vault): Promise<Token> {
  const [secret, unused] = await Promise.all([vault.read('member-token'), vault.read('unused-token')]);
  if (secret === null) return makeToken(vault);
  const fingerprint = await fingerprintOf(secret);
  return { secret, fingerprint, wasUsed: unused !== fingerprint };
}

/** A stored token is kept even when the lists are gone, since it is the only way back to their shares. */
export async function openIdentity(vault: Vault): Promise<TokenHolder> {
  let current = loadToken(vault);
  const atStart = await current.catch(() => null);

  return {
    fingerprint: atStart?.fingerprint ?? null,
    wasUsed: atStart?.wasUsed ?? false,
    async token() {
      const token = await (current = current.catch(() => loadToken(vault)));
      if (!token.wasUsed) await vault.write('unused-token', '');
      token.wasUsed = true;
      return token.secret;
    },
    async replace() {
      const token = await makeToken(vault);
      current = Promise.resolve(token);
      return token.fingerprint;
    },
  };
}
