import { cpSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { copyDemoPictures } from '../demoPictures';
import type { Step } from './freshness';

const CODE = 'dist/server';
const MIGRATIONS = 'dist/migrations';
const PICTURES = 'dist/demo-pictures';

export const server: Step = {
  name: 'server',
  inputs: ['backend', 'domain', 'package-lock.json', 'scripts/build', 'scripts/demoPictures.ts'],
  outputs: [`${CODE}/larder.mjs`, MIGRATIONS, PICTURES],
  async run() {
    for (const folder of [CODE, MIGRATIONS, PICTURES]) rmSync(folder, { recursive: true, force: true });
    cpSync('backend/db/migrations', MIGRATIONS, { recursive: true });
    copyDemoPictures(PICTURES);
    await build({
      entryPoints: ['backend/cli/larder.ts'],
      outdir: CODE,
      outExtension: { '.js': '.mjs' },
      // Each command then loads only the packages that it uses.
      splitting: true,
      bundle: true,
      packages: 'external',
      platform: 'node',
      format: 'esm',
      target: 'node20',
      logLevel: 'warning',
    });
  },
};
