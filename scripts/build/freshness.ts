import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface Step {
  name: string;
  /** Files and folders whose content decides the output. */
  inputs: string[];
  outputs: string[];
  run: () => Promise<unknown>;
}

const STAMPS = '.cache/build';
const TEST_FILE = /\.test\.|[\\/]testing[\\/]/;

function filesOf(input: string): string[] {
  if (statSync(input).isFile()) return [input];
  return readdirSync(input)
    .sort()
    .flatMap((name) => filesOf(path.join(input, name)));
}

function fingerprint({ inputs }: Step): string {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap(filesOf)) {
    if (!TEST_FILE.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Runs a step unless its outputs were made from exactly these inputs. */
export async function runUnlessFresh(step: Step) {
  const stamp = path.join(STAMPS, step.name.replaceAll(' ', '-'));
  const wanted = fingerprint(step);
  if ([stamp, ...step.outputs].every(existsSync) && readFileSync(stamp, 'utf8') === wanted) {
    console.log(`The ${step.name} is up to date.`);
    return;
  }
  console.log(`Building the ${step.name}…`);
  const started = performance.now();
  // An interrupted build must not pass for a finished one.
  rmSync(stamp, { force: true });
  await step.run();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, wanted);
  console.log(`Built the ${step.name} in ${((performance.now() - started) / 1000).toFixed(1)} s.`);
}
