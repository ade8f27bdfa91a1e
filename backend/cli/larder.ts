#!/usr/bin/env node
import { inspect } from 'node:util';
import { Command, InvalidArgumentError, Option } from 'commander';
import { version } from '../../package.json';
import { CommandFailure } from './failure';

// Each command loads its own code, so that none waits for another's libraries.

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError('A port is 0 to 65535.');
  return Number(text);
}

const portOption = (port: number) =>
  new Option('--port <number>', 'port to listen on').argParser(parsePort).default(port);
const hostOption = () => new Option('--host <address>', 'address to listen on').default('127.0.0.1');

const larder = new Command('larder')
  .description("A foodservice wholesaler's ordering app and its backend")
  .version(version)
  .showHelpAfterError('Add --help to see the options.');

const adminCommand = (usage: string) =>
  larder
    .command(usage)
    .addOption(new Option('--url <address>', 'the server').env('LARDER_URL').default('http://127.0.0.1:8080'))
    .addOption(new Option('--key <key>', 'an operator key').env('LARDER_OPERATOR_KEY'));

larder
  .command('demo')
  .description('run the app with demo data, an embedded database and a stand-in card processor')
  .addOption(portOption(8080).env('PORT'))
  .addOption(hostOption())
  .option('--data-dir <folder>', 'where its data is kept', '.larder')
  .action(async (options) => (await import('./demoCommand')).runDemo(options));

larder
  .command('serve')
  .description('run the real server on PostgreSQL, with settings from the environment')
  .addHelpText(
    'after',
    '\nIt needs DATABASE_URL, LARDER_SECRET, PUBLIC_URL, SMTP_URL, MAIL_FROM, PROCESSOR_URL and PROCESSOR_KEY,' +
      '\nand listens on HOST and PORT. docs/deploying.md describes every setting.',
  )
  .action(async () => (await import('./serveCommand')).runServe());

adminCommand('import <file>')
  .description('add and update products from a CSV or xlsx price list, all or nothing')
  .option('--dry-run', 'show what would change, and change nothing')
  .option('--skip-invalid', 'import the good rows and list the rest')
  .option(
    '--map <field=heading>',
    'name a column, such as price=wsp_ex_vat (repeatable)',
    (pair, earlier: string[] = []) => [...earlier, pair],
  )
  .option('--sheet <name>', 'the sheet to read, when a workbook has several lists')
  .option('--vat <rate>', 'the VAT rate for new products, when the file has no VAT column')
  .action(async (file, options) => (await import('./importCommand')).runImport(file, options));

adminCommand('export [file]')
  .description('write the whole range as CSV, to a file or to standard output')
  .action(async (file, options) => (await import('./exportCommand')).runExport(file, options));

const key = larder.command('key').description('make, list and revoke operator keys in DATABASE_URL');
key
  .command('create <name>')
  .description('make a key and print it, once')
  .action(async (name) => (await import('./keyCommand')).createKey(name));
key
  .command('list')
  .description('list the keys by name')
  .action(async () => (await import('./keyCommand')).listKeys());
key
  .command('revoke <name>')
  .description('stop a key from working')
  .action(async (name) => (await import('./keyCommand')).revokeKey(name));

larder
  .command('stand-in')
  .description('run the stand-in card processor alone, to try `larder serve`')
  .addOption(portOption(8081))
  .addOption(hostOption())
  .addOption(
    new Option('--key <key>', 'the key that it expects (default: a random one)').env('PROCESSOR_KEY'),
  )
  .option('--public-url <address>', 'where browsers reach its card pages, if not where it listens')
  .option('--state-file <file>', 'keep its saved cards and ledger here across restarts')
  .action(async (options) => (await import('./standInCommand')).runStandIn(options));

await larder.parseAsync().catch((error: unknown) => {
  // A server that failed half-way through starting may have left timers running.
  process.stderr.write(`${error instanceof CommandFailure ? error.message : inspect(error)}\n`, () =>
    process.exit(1),
  );
});
