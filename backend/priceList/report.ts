import { formatPence } from '@/domain/money';
import { LARGE_MOVE_PERCENT, type ImportSummary, type RowProblem } from '@/domain/wire/adminPriceList';
import { columnName } from './columns';
import { quoted } from './errors';
import type { Header } from './header';

const figure = (count: number) => count.toLocaleString('en-GB');

export const counted = (count: number, noun: string) => `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;

// Text from a file must not be able to send commands to the terminal.
const printable = (text: string) => text.replace(/\p{Cc}/gu, ' ');

function listing<Item>(items: readonly Item[], limit: number, describe: (item: Item) => string): string {
  const lines = items.slice(0, limit).map((item) => `  ${printable(describe(item))}`);
  if (items.length > limit)
    lines.push(`  and ${figure(items.length - limit)} more (--dry-run lists them all)`);
  return lines.join('\n');
}

const columnLetters = (position: number): string =>
  (position >= 26 ? columnLetters(Math.floor(position / 26) - 1) : '') +
  String.fromCharCode(65 + (position % 26));

export function describeColumns({ columns, ignored }: Header): string {
  const used = columns.map(({ column, heading }) =>
    heading.toLowerCase() === column.name ? column.name : `${column.name} (from ${quoted(heading)})`,
  );
  const lines = [`Columns: ${used.join(', ')}`];
  if (ignored.length > 0) lines.push(`Ignored columns: ${ignored.map(quoted).join(', ')}`);
  if (ignored.length > 0 && !columns.some(({ column }) => column.field === 'unitPricePence')) {
    lines.push('No column was read as the price. If one is, name it with --map price=HEADING.');
  }
  return lines.map(printable).join('\n');
}

export function describeProblems(problems: readonly RowProblem[], header: Header, limit = Infinity): string {
  const inOrder = problems.toSorted((a, b) => a.row - b.row);
  return listing(inOrder, limit, ({ row, field, cause }) => {
    const found = header.columns.find(({ column }) => column.field === field);
    const place = found ? `, column ${columnLetters(found.position)} (${found.heading})` : '';
    return `Row ${row}${place}: ${cause}`;
  });
}

function describeMove({ sku, name, wasPence, nowPence }: ImportSummary['largeMoves'][number]): string {
  const percent = Number((((nowPence - wasPence) / wasPence) * 100).toFixed(1));
  const move = `${percent > 0 ? '+' : ''}${percent}%`;
  return `${sku} ${name}: ${formatPence(wasPence)} to ${formatPence(nowPence)} (${move})`;
}

export function describeSummary(summary: ImportSummary): string {
  const { applied, added, changed, unchanged, newCategories, largeMoves } = summary;
  const limit = applied ? 20 : Infinity;
  const byField = Object.entries(summary.changesByField).map(
    ([field, n]) => `${columnName(field)} ${figure(n)}`,
  );
  const lines = [`${figure(added)} added, ${figure(changed)} changed, ${figure(unchanged)} unchanged.`];
  if (changed > 0) lines.push(`Changes by column: ${byField.join(', ')}`);
  if (newCategories.length > 0) lines.push('New categories:', listing(newCategories, limit, String));
  if (largeMoves.length > 0) {
    lines.push(`Price moves over ${LARGE_MOVE_PERCENT}%:`, listing(largeMoves, limit, describeMove));
  }
  return lines.join('\n');
}
