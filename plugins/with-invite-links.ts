import { isIP } from 'node:net';
import type { ConfigPlugin } from 'expo/config-plugins';

/** Apple and Google vouch for a link only after fetching a file from its domain, over https on the usual port. */
function verifiableHost(server: string): string | null {
  const { protocol, port, hostname } = new URL(server);
  return protocol === 'https:' && port === '' && hostname.includes('.') && !isIP(hostname) ? hostname : null;
}

/** Makes the server's invite links open the app. For iOS, the server's own file says which paths. */
export const withInviteLinks: ConfigPlugin<{ server: string | null }> = (config, { server }) => {
  const host = server && verifiableHost(server);
  if (!host) return config;
  const data = [{ scheme: 'https', host, pathPrefix: '/join/' }];
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }],
    },
  };
};
