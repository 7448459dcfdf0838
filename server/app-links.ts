import type { FastifyInstance } from 'fastify';

import type { Settings } from './settings';

/** The files by which iOS and Android check that an installed app may open this server's invite links. */
export function serveAppLinks(app: FastifyInstance, { iosAppId, androidApp }: Settings): void {
  if (iosAppId) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/join/*' }] }] },
    }));
  }
  if (androidApp) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.id,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ]);
  }
}
