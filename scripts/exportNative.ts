import { APP_SOURCES, expoExport } from './build/expoExport';
import { runUnlessFresh } from './build/freshness';
import { generatePostcodeTable } from './postcodes/table';

// Bundling for the phones catches an import that only the web can resolve. It needs neither SDK.
generatePostcodeTable();
for (const platform of ['ios', 'android']) {
  const output = `.cache/native/${platform}`;
  await runUnlessFresh({
    name: `${platform} bundle`,
    inputs: APP_SOURCES,
    outputs: [output],
    // Hermes' bytecode compiler has no build for Arm Linux.
    run: () => expoExport(['--platform', platform, '--no-bytecode', '--output-dir', output]),
  });
}
