import { SUGGESTIONS_SHOWN } from '../domain/prediction/suggestions';
import { TAPS_TO_ADD, TAPS_TO_DROP } from '../domain/prediction/usualOrder';
import { evaluate } from './eval/evaluate';
import { readHistories } from './eval/readHistories';

const [file, ...extra] = process.argv.slice(2);
if (!file || extra.length > 0) {
  console.error('Usage: npm run eval -- FILE\nFILE is a CSV of customer,seq,date,product,qty.');
  process.exit(2);
}

try {
  const { customers, skipped, recall, taps } = evaluate(await readHistories(file));
  console.log(`Customers ${customers}${skipped ? ` (left out: ${skipped} with only one order)` : ''}`);
  console.log(`Recall@${SUGGESTIONS_SHOWN} ${recall.toFixed(3)}`);
  console.log(`Mean taps to the hidden order (${TAPS_TO_ADD} to add a line, ${TAPS_TO_DROP} to drop one)`);
  console.log(`  from "Your usual order" ${taps.usualOrder.toFixed(1)}`);
  console.log(`  from the last order     ${taps.lastOrder.toFixed(1)}`);
  console.log(`  from an empty basket    ${taps.emptyBasket.toFixed(1)}`);
} catch (error) {
  console.error(`${file}: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
