import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import {
  MAX_BATCH_BYTES,
  MAX_BATCH_ROWS,
  type ImportOptions,
  type ImportSummary,
  type PriceListRow,
} from '@/domain/wire/adminPriceList';
import { readVat } from '../priceList/cells';
import { PriceListError, Unreadable } from '../priceList/errors';
import { readPriceList, type ReadOptions } from '../priceList/read';
import { counted, describeColumns, describeProblems, describeSummary } from '../priceList/report';
import { isWorkbook } from '../priceList/table';
import { adminClient, type ServerOptions } from './adminClient';
import { CommandFailure, errorCode } from './failure';
import { startProgress } from './progress';

interface Options extends ServerOptions, ReadOptions {
  dryRun?: boolean;
  skipInvalid?: boolean;
  vat?: string;
}

const MAX_MEGABYTES = { text: 100, workbook: 40 };

async function readBytes(file: string): Promise<Buffer> {
  const fail = (error: unknown): never => {
    const causes: Record<string, string> = { ENOENT: 'there is no such file', EISDIR: 'it is a folder' };
    throw new CommandFailure(`Cannot read ${file}: ${causes[errorCode(error) ?? ''] ?? errorCode(error)}.`);
  };
  const limit = isWorkbook(file) ? MAX_MEGABYTES.workbook : MAX_MEGABYTES.text;
  if ((await stat(file).catch(fail)).size > limit * 1e6) {
    throw new CommandFailure(`${file} is over the limit of ${limit} MB. Split it into smaller files.`);
  }
  return readFile(file).catch(fail);
}

/** The rows as JSON, in groups small enough for one request each. */
function* batches(rows: readonly PriceListRow[]): Generator<string[]> {
  const envelopeBytes = 20;
  let batch: string[] = [];
  let bytes = envelopeBytes;
  for (const row of rows) {
    const json = JSON.stringify(row);
    const size = Buffer.byteLength(json) + 1;
    if (batch.length === MAX_BATCH_ROWS || bytes + size > MAX_BATCH_BYTES) {
      yield batch;
      batch = [];
      bytes = envelopeBytes;
    }
    batch.push(json);
    bytes += size;
  }
  yield batch;
}

export async function runImport(file: string, options: Options): Promise<void> {
  const startedAt = performance.now();
  const { dryRun = false, skipInvalid = false } = options;
  const call = adminClient(options);
  const vatRate = options.vat === undefined ? undefined : readVat(options.vat);
  if (vatRate instanceof Unreadable) throw new CommandFailure(`--vat ${vatRate.cause}.`);

  const progress = startProgress();
  progress.show('Reading', file);
  const list = await readPriceList(file, await readBytes(file), options)
    .catch((error: unknown) => {
      throw error instanceof PriceListError
        ? new CommandFailure(`${error.message} Nothing was changed.`)
        : error;
    })
    .finally(progress.clear);
  console.log(describeColumns(list.header));

  async function upload(): Promise<ImportSummary> {
    const path = `/imports/${randomUUID()}`;
    let sent = 0;
    let position = 0;
    const unsent = batches(list.rows);
    async function sendBatches() {
      for (const batch of unsent) {
        await call('PUT', `${path}/batches/${position++}`, `{"rows":[${batch.join()}]}`);
        sent += batch.length;
        progress.show('Sent', `${sent.toLocaleString('en-GB')} of ${counted(list.rows.length, 'row')}`);
      }
    }
    // Two at a time keep the server and its database both busy, and leave room for customers.
    await Promise.all([sendBatches(), sendBatches()]);
    // A file that is already refused is still checked, so that one run reports everything to put right.
    const checkOnly = dryRun || (list.problems.length > 0 && !skipInvalid);
    progress.show(checkOnly ? 'Checking' : 'Applying');
    const source = basename(file).slice(0, 200);
    const finish = { rows: sent, source, dryRun: checkOnly, skipInvalid, vatRate } as ImportOptions;
    return call<ImportSummary>('POST', path, JSON.stringify(finish));
  }

  const summary = list.rows.length > 0 ? await upload().finally(progress.clear) : undefined;
  const problems = [...list.problems, ...(summary?.problems ?? [])];
  const usable = summary ? summary.added + summary.changed + summary.unchanged : 0;
  const refused = problems.length > 0 && (!skipInvalid || usable === 0);
  const badRows = counted(new Set(problems.map(({ row }) => row)).size, 'row');

  if (summary && usable > 0 && (dryRun || !refused)) console.log(describeSummary(summary));
  if (refused) {
    const remedy = usable > 0 ? ' Put them right, or import the rest with --skip-invalid.' : '';
    const listing = describeProblems(problems, list.header, dryRun || skipInvalid ? Infinity : 50);
    throw new CommandFailure(`${badRows} cannot be imported:\n${listing}\nNothing was changed.${remedy}`);
  }
  if (problems.length > 0) console.log(`Skipped ${badRows}:\n${describeProblems(problems, list.header)}`);
  if (dryRun) console.log('This was a dry run. Nothing was changed.');
  else console.log(`Imported in ${((performance.now() - startedAt) / 1000).toFixed(1)} s.`);
}
