import { runUnlessFresh } from './build/freshness';
import { server } from './build/server';
import { webApp } from './build/web';
import { generatePostcodeTable } from './postcodes/table';

// `npm run build -- server` builds that part alone.
const only = process.argv[2];

generatePostcodeTable();
for (const step of [server, webApp]) {
  if (!only || step.name.startsWith(only)) await runUnlessFresh(step);
}
