import { readServerSetting } from '../services/address/server-setting';
import { withInviteLinks } from './with-invite-links';

const domainsFor = (setting) => withInviteLinks({}, { server: readServerSetting(setting) }).ios?.associatedDomains;

test.each(['https://lists.example.org', ' HTTPS://Lists.example.org:443/\n'])('%j claims its domain', (setting) => {
  expect(domainsFor(setting)).toEqual(['applinks:lists.example.org']);
});

test.each([
  undefined,
  '',
  'http://lists.example.org',
  'https://lists.example.org:8443',
  'https://127.0.0.1',
  'https://localhost',
])('%j builds, and claims none', (setting) => expect(domainsFor(setting)).toBeUndefined());

test.each([
  'lists.example.org',
  'localhost:8080',
  'https://',
  'ftp://example.org',
  'https://example.org/lists',
  'https://me@example.org',
])('%j is refused by name', (setting) => expect(() => domainsFor(setting)).toThrow('EXPO_PUBLIC_SERVER_URL'));
