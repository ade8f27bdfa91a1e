import type { Routes } from '../../context';
import { found } from '../../errors';

/** Tells iOS and Android that the phone apps may use this host's passkeys. */
export const serveAssociationFiles: Routes = (app, { settings }) => {
  const options = { schema: { hide: true } };

  app.get('/.well-known/apple-app-site-association', options, () => ({
    webcredentials: { apps: [found(settings.appleAppId, 'file')] },
  }));

  app.get('/.well-known/assetlinks.json', options, () => {
    const { packageName, fingerprints } = found(settings.androidApp, 'file');
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: packageName,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ];
  });
};
