import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { DEMO_RANGE } from '../backend/demo/range';

const require = createRequire(import.meta.url);

/** Copies only the pictures that the demo range shows: the whole set is a development dependency. */
export function copyDemoPictures(dir: string) {
  mkdirSync(dir, { recursive: true });
  for (const file of new Set(DEMO_RANGE.flatMap(({ imageUrls }) => imageUrls.map((url) => basename(url))))) {
    copyFileSync(require.resolve(`@lobehub/fluent-emoji-3d/assets/${file}`), join(dir, file));
  }
}
