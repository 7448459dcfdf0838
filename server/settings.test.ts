import path from 'node:path';

import { readSettings } from './settings';

test('defaults are private: loopback, no proxy trusted, data outside the package', () => {
  const settings = readSettings({ PORT: '', HOST: ' ' });
  expect(settings).toMatchObject({ port: 8080, host: '127.0.0.1', publicUrl: null, trustedProxies: [] });
  expect(path.basename(settings.dataDir)).toBe('.voice-shopping-list');
});

test('--lan listens on every interface, and refuses to name a plain http address in invites', () => {
  expect(readSettings({}, true).host).toBe('0.0.0.0');
  expect(() => readSettings({ PUBLIC_URL: 'http://kitchen.local:8080' }, true)).toThrow(/^PUBLIC_URL must be an https/);
});

test('reads values as people write them', () => {
  const settings = readSettings({
    PORT: ' 3000\r',
    HOST: '[::1]',
    DATA_DIR: 'lists',
    PUBLIC_URL: 'HTTPS://List.Example.com:443/',
    TRUST_PROXY: 'loopback, 10.0.0.0/8 fd00::/64',
    LOG_LEVEL: 'DEBUG',
  });
  expect(settings).toMatchObject({
    port: 3000,
    host: '::1',
    dataDir: path.resolve('lists'),
    publicUrl: 'https://list.example.com',
    trustedProxies: ['loopback', '10.0.0.0/8', 'fd00::/64'],
    logLevel: 'debug',
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['HOST', 'http://localhost'],
  ['PUBLIC_URL', 'list.example.com'],
  ['PUBLIC_URL', 'https://example.com/list'],
  ['PUBLIC_URL', 'https://user:hunter2@example.com'],
  ['PUBLIC_URL', 'ftp://example.com'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/lists'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['RATE_LIMIT', '0'],
  ['LOG_LEVEL', 'loud'],
  ['IOS_APP_ID', 'org.example.lists'],
  ['ANDROID_APP_ID', 'org.example.lists'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
])('refuses %s=%s by name, without repeating a password', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must be [^\\n]+$`));
  expect(read).not.toThrow(/hunter2/);
});
