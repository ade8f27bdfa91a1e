import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

export const APP_SOURCES = [
  ...['app', 'assets', 'components', 'constants', 'domain', 'hooks', 'services', 'store'],
  ...[
    'app.config.ts',
    'babel.config.cjs',
    'metro.config.cjs',
    'package-lock.json',
    'tsconfig.json',
    'scripts/build',
  ],
];

/** Runs `expo export`, showing Metro's progress and errors but not its list of files. */
export async function expoExport(options: string[], settings: Record<string, string> = {}) {
  const expo = spawn(process.execPath, [EXPO, 'export', ...options], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...settings, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  let printed = '';
  expo.stdout.on('data', (chunk: Buffer) => {
    printed += chunk;
    for (const [line] of chunk.toString().matchAll(/^.*(\d%|Bundled).*$/gm)) console.log(`  ${line}`);
  });
  const [code] = await once(expo, 'close');
  if (code !== 0) throw new Error(`expo export ${options.join(' ')} failed\n${printed}`);
}
