import { generateSW } from 'workbox-build';
import { APP_SOURCES, expoExport } from './expoExport';
import type { Step } from './freshness';

const OUTPUT = 'dist/web';

/** Writes the service worker that lets the app launch with no connection. */
export async function writeServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    swDest: `${folder}/sw.js`,
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,ico}'],
    // The default leaves out node_modules, which is where the export puts the fonts.
    globIgnores: [],
    // A hashed name needs no revision. With one, the bundle is downloaded twice and is not compiled ahead.
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api(\/|$)/, /^\/\.well-known\//],
    // A new release takes over at once, and the next launch runs it. The open page is one bundle, already loaded.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    runtimeCaching: [
      {
        urlPattern: ({ request, sameOrigin }) => sameOrigin && request.destination === 'image',
        handler: 'StaleWhileRevalidate',
        options: { cacheName: 'pictures', expiration: { maxEntries: 1000, purgeOnQuotaError: true } },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

export const webApp: Step = {
  name: 'web app',
  inputs: [...APP_SOURCES, 'public'],
  outputs: [`${OUTPUT}/index.html`, `${OUTPUT}/sw.js`],
  async run() {
    // The web app talks to whichever server serves it, whatever address the phones are given.
    await expoExport(['--platform', 'web', '--output-dir', OUTPUT], { EXPO_PUBLIC_API_URL: '' });
    await writeServiceWorker(OUTPUT);
  },
};
