import { installIfStale, step } from './bootstrap.mjs';

installIfStale();
for (const [title, script] of [
  ['Chromium and PostgreSQL', 'test:programs'],
  ['Build', 'build'],
  ['Formatting', 'format:check'],
  ['ESLint', 'lint'],
  ['Types', 'types'],
  ['Unused files, exports and packages', 'unused'],
  ['Unit and API tests, on PGlite and PostgreSQL', 'test:unit'],
  ['Component tests, on the iOS and Android presets', 'test:components'],
  ['iOS and Android JavaScript exports', 'test:native'],
  ['Payments under faults, a short run', 'test:faults -- --orders 100'],
  ['Browser tests, at phone and tablet size', 'test:browser'],
]) {
  step(title, `npm run --silent ${script}`);
}
console.log('\nEvery check passed.');
