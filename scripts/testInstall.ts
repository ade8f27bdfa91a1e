import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { ProductRow } from '@/domain/wire/catalogue';
import type { List } from '@/domain/wire/common';
import { apiCaller, signIn } from '@/e2e/testing/session';
import { placeFirstOrder } from './machine/firstOrder';
import { freePort } from './machine/freePort';
import { startServerProcess } from './machine/serverProcess';

// `npm run test:install -- tarball` or `-- git` tries one way alone. The git URL installs the last commit.
const only = process.argv[2];
const scratch = mkdtempSync(join(tmpdir(), 'larder-install-'));

const npm = (cwd: string, ...args: string[]) => execFileSync('npm', args, { cwd, stdio: 'inherit' });

async function download(url: string, type: RegExp): Promise<string> {
  const reply = await fetch(url);
  assert.equal(reply.status, 200, url);
  assert.match(reply.headers.get('content-type') ?? '', type, url);
  return reply.text();
}

async function checkWebApp(url: string) {
  const page = await download(url, /html/);
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, path]) =>
    download(url + path, /javascript/),
  );
  const code = (await Promise.all(scripts)).join();
  const fonts = [...code.matchAll(/"(\/assets\/[^"]+\.(?:ttf|woff2))"/g)];
  assert.ok(fonts.length > 0, 'The app names no fonts');
  for (const [, path] of fonts) await download(url + path, /font/);
}

async function tryInstall(name: string, source: string) {
  const cwd = join(scratch, name);
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  npm(cwd, 'install', '--no-audit', '--no-fund', '--prefer-offline', source);

  const bin = join(cwd, 'node_modules/.bin/larder');
  const port = String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const demo = await startServerProcess({
    args: [bin, 'demo', '--port', port],
    probeUrl: `${url}/api/health`,
    logFile: join(cwd, 'log'),
    cwd,
  });
  try {
    await checkWebApp(url);
    const key = readFileSync(join(cwd, '.larder/operator.key'), 'utf8').trim();
    writeFileSync(join(cwd, 'prices.csv'), 'sku,name,price,vat\nNEW-1,Sea salt,4.50,0%');
    execFileSync(bin, ['import', 'prices.csv', '--url', url, '--key', key], { cwd, stdio: 'inherit' });
    const find = async (query: string) =>
      (await apiCaller(url, key).get<List<ProductRow>>(`/admin/products?${query}`)).items[0];
    await download(url + (await find('q=butter'))?.imageUrls[0], /image/);

    const product = await find('sku=NEW-1');
    assert.ok(product, 'The imported product is missing');
    const { pay } = await placeFirstOrder((await signIn(url, 'new@example.com')).api, product);
    assert.equal((await pay()).status, 'paid');
    console.log(`Installed from the ${name}, the demo served the app and took an order.`);
  } finally {
    await demo.stop();
  }
}

try {
  if (only !== 'git') {
    npm('.', 'pack', '--silent', '--pack-destination', scratch);
    await tryInstall('tarball', join(scratch, ...readdirSync(scratch)));
  }
  if (only !== 'tarball') await tryInstall('repository', `git+${pathToFileURL('.')}`);
} finally {
  rmSync(scratch, { recursive: true });
}
