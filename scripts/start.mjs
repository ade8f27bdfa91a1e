import { installIfStale, step } from './bootstrap.mjs';

installIfStale();
step('Building', 'npm run --silent build');
console.log('\n> Starting the demo');
// In this process, so that Ctrl-C and other signals reach the server itself.
process.argv.splice(2, 0, 'demo');
await import('../dist/server/larder.mjs');
