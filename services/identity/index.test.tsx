import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { openIdentity } from '.';
import { vault } from '../vault';

const mockKeychain = { entries: new Map(), refuses: null };

jest.mock('expo-secure-store', () => {
  const allow = (call) => {
    if (mockKeychain.refuses?.test(call)) throw new Error('The keychain is locked');
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => (allow(`read ${key}`), mockKeychain.entries.get(key)?.value ?? null),
    setItemAsync: async (key, value, options) => (
      allow(`write ${key}`),
      mockKeychain.entries.set(key, { value, ...options })
    ),
  };
});
jest.mock('expo-crypto', () => {
  const { createHash, randomBytes } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    getRandomBytes: randomBytes,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

const launch = () => openIdentity(vault);
beforeEach(() => void Object.assign(mockKeychain, { entries: new Map(), refuses: null }));

test('a first launch makes a 256-bit token that stays on this phone, and later ones keep it', async () => {
  const first = await launch();
  const token = await first.token();
  expect(token).toMatch(/^[\da-f]{64}$/);
  expect(first.fingerprint).not.toBe(token);
  expect(mockKeychain.entries.get('member-token')).toEqual({
    value: token,
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  const later = await launch();
  expect([await later.token(), later.fingerprint]).toEqual([token, first.fingerprint]);
});

test('a token counts as used from its first request', async () => {
  await launch();
  const identity = await launch();
  expect(identity.wasUsed).toBe(false);
  await identity.token();
  expect((await launch()).wasUsed).toBe(true);
});

test('a token from version 0.1.0 keeps its fingerprint, and counts as used', async () => {
  mockKeychain.entries.set('member-token', { value: 'a'.repeat(64) });
  expect(await launch()).toMatchObject({
    fingerprint: 'f9eeadc23f9ccafdfe201ed4a374bddb2c4ead527a69525cf283b9f5bd7af26d',
    wasUsed: true,
  });
});

test('a keychain that cannot be read never causes a new token, and is asked again', async () => {
  const token = await (await launch()).token();
  mockKeychain.refuses = /read/;
  const locked = await launch();
  expect(locked.fingerprint).toBeNull();
  await expect(locked.token()).rejects.toThrow('locked');
  mockKeychain.refuses = null;
  expect(await locked.token()).toBe(token);
});

test('a token that could not be stored is never sent, and requests made at once then agree on one', async () => {
  mockKeychain.refuses = /write member-token/;
  const identity = await launch();
  await expect(identity.token()).rejects.toThrow('locked');
  mockKeychain.refuses = null;
  const tokens = await Promise.all([identity.token(), identity.token()]);
  expect(tokens).toEqual(Array(2).fill(await (await launch()).token()));
});

test('replacing leaves an unused token and no trace of the old one', async () => {
  const identity = await launch();
  const old = await identity.token();
  const fingerprint = await identity.replace();
  expect(await launch()).toMatchObject({ fingerprint, wasUsed: false });
  expect(await identity.token()).not.toBe(old);
  expect(JSON.stringify([...mockKeychain.entries])).not.toContain(old);
});

test('a replacement that fails halfway leaves the old token as it was', async () => {
  const identity = await launch();
  const token = await identity.token();
  mockKeychain.refuses = /write member-token/;
  await expect(identity.replace()).rejects.toThrow('locked');
  expect(await identity.token()).toBe(token);
  expect(await launch()).toMatchObject({ fingerprint: identity.fingerprint, wasUsed: true });
});
