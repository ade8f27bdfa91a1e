import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { ExportedProduct } from '@/domain/wire/adminPriceList';
import type { List } from '@/domain/wire/common';
import { exportHeader, exportRows } from '../priceList/write';
import { adminClient, type ServerOptions } from './adminClient';
import { CommandFailure, errorCode } from './failure';

export async function runExport(file: string | undefined, options: ServerOptions): Promise<void> {
  const call = adminClient(options);
  // Nothing is written until all of it has arrived, so a failure never leaves half a price list.
  const parts = [exportHeader()];
  let count = 0;
  let cursor: string | undefined;
  do {
    const query = cursor ? `?${new URLSearchParams({ cursor })}` : '';
    const page = await call<List<ExportedProduct>>('GET', `/price-list${query}`);
    parts.push(exportRows(page.items));
    count += page.items.length;
    cursor = page.nextCursor;
  } while (cursor);

  try {
    await (file ? writeFile(file, parts) : pipeline(parts, process.stdout, { end: false }));
  } catch (error) {
    if (errorCode(error) === 'EPIPE') return;
    throw new CommandFailure(`Cannot write ${file ?? 'the price list'}: ${errorCode(error)}.`);
  }
  if (file) console.log(`Exported ${count.toLocaleString('en-GB')} products to ${file}.`);
}
