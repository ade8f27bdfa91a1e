import { join } from 'node:path';

// This file runs from backend/ in a checkout and from dist/server/ once bundled.
const bundled = import.meta.filename.endsWith('.mjs');
const here = import.meta.dirname;

export const DIST_DIR = join(here, bundled ? '..' : '../dist');
export const WEB_DIR = join(DIST_DIR, 'web');
export const MIGRATIONS_DIR = bundled ? join(DIST_DIR, 'migrations') : join(here, 'db/migrations');
