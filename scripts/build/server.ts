import { cpSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { copyDemoPictures } from '../demoPictures';
import type { Step } from './freshness';

const BUNDLE = 'dist/server/larder.mjs';
const MIGRATIONS = 'dist/migrations';
const PICTURES = 'dist/demo-pictures';

export const server: Step = {
  name: 'server',
  inputs: ['backend', 'domain', 'package-lock.json', 'scripts/build', 'scripts/demoPictures.ts'],
  outputs: [BUNDLE, MIGRATIONS, PICTURES],
  async run() {
    await build({
      entryPoints: ['backend/cli/larder.ts'],
      outfile: BUNDLE,
      bundle: true,
      packages: 'external',
      platform: 'node',
      format: 'esm',
      target: 'node20',
      logLevel: 'warning',
    });
    rmSync(MIGRATIONS, { recursive: true, force: true });
    cpSync('backend/db/migrations', MIGRATIONS, { recursive: true });
    await copyDemoPictures(PICTURES);
  },
};
