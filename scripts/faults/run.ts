import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { openPostgres } from '@/backend/db/postgres';
import { seededRandom } from '@/backend/demo/seededRandom';
import { startStandIn } from '@/backend/stand-ins/processor';
import type { Order } from '@/domain/wire/orders';
import { runUnlessFresh } from '../build/freshness';
import { server as serverBuild } from '../build/server';
import { startInbox } from '../machine/inbox';
import { serveLarder } from '../machine/larder';
import { startPostgres } from '../machine/postgres';
import { postgresBinDir } from '../machine/programs';
import { audit, countCardNumbers, outstandingWork, skipAMinute } from './audit';
import { shopOnce } from './shopper';
import { stockShop } from './stock';
import { unreliableClient } from './unreliableClient';

const PROCESSOR_TIMEOUT_MS = 600;
const MINUTE_LASTS_MS = 250;
const STUCK_AFTER_MS = 60_000;
const PROCESSOR_FAULTS = ['fail', 'lose_request', 'lose_reply', 'lose_reply', 'stall'] as const;

const { values } = parseArgs({ options: { orders: { type: 'string' }, seed: { type: 'string' } } });
const options = z
  .object({ orders: z.coerce.number().int().min(1).max(5000).default(1000), seed: z.string().default('1') })
  .safeParse(values);
if (!options.success) {
  console.error(z.prettifyError(options.error));
  process.exit(2);
}
const { orders: orderCount, seed } = options.data;

const injected: Record<string, number> = {};
const count = (what: string) => void (injected[what] = (injected[what] ?? 0) + 1);

await runUnlessFresh(serverBuild);
const folder = mkdtempSync(join(tmpdir(), 'larder-faults-'));
const logFile = join(folder, 'servers.log');
const [postgres, standIn, inbox] = await Promise.all([startPostgres(), startStandIn(), startInbox()]);

async function run(): Promise<boolean> {
  const { db } = await openPostgres(postgres.url);
  const env = { LARDER_SECRET: randomUUID(), PROCESSOR_TIMEOUT_MS: String(PROCESSOR_TIMEOUT_MS) };
  const stock = await stockShop(db, env.LARDER_SECRET, orderCount);
  const serve = (port?: number) =>
    serveLarder({ databaseUrl: postgres.url, smtpUrl: inbox.url, processor: standIn, logFile, env, port });
  const servers = await Promise.all([serve(), serve()]);
  const network = { serverUrls: servers.map(({ url }) => url), sent: [] as string[], count };

  const processorLuck = seededRandom(`${seed} processor`);
  standIn.misbehave(async () => {
    const fault = PROCESSOR_FAULTS[Math.floor(processorLuck() / 0.03)];
    if (fault) count(`processor: ${fault.replace('_', ' ')}`);
    if (fault !== 'stall') return fault;
    return sleep(PROCESSOR_TIMEOUT_MS * (1 + 6 * processorLuck()), undefined);
  });

  const told: Order[] = [];
  let started = 0;
  let lastProgress = Date.now();
  const shopping = Promise.all(
    stock.sessions.map(async (tokens) => {
      while (started < orderCount) {
        const random = seededRandom(`${seed} order ${started++}`);
        told.push(await shopOnce(unreliableClient(network, tokens, random), stock, random));
        lastProgress = Date.now();
      }
    }),
  );

  async function killServers() {
    const random = seededRandom(`${seed} kills`);
    for (let turn = 0; started < orderCount; turn = 1 - turn) {
      const killAt = Math.min(orderCount, started + 5 + random() * 40);
      while (started < killAt) await sleep(5);
      const victim = servers[turn === 0 ? 0 : 1];
      await victim.stop('SIGKILL');
      count('servers killed');
      servers[turn] = await serve(Number(new URL(victim.url).port));
    }
  }

  async function passTime() {
    const busy = async () => told.length < orderCount || (await outstandingWork(db)).length > 0;
    while ((await busy()) && Date.now() - lastProgress < STUCK_AFTER_MS) {
      await skipAMinute(db);
      await sleep(MINUTE_LASTS_MS);
    }
  }

  // Shoppers who are stuck never finish, so it is the clock that ends the run. Their errors end it sooner.
  const clock = passTime();
  await Promise.race([clock, Promise.all([shopping, killServers(), clock])]);

  const { totals, faults } = await audit(db, standIn, told);
  const dump = execFileSync(join(postgresBinDir(), 'pg_dump'), [postgres.url], { maxBuffer: Infinity });
  const { 'server errors': serverErrors = 0, ...thrown } = injected;
  const allFaults = {
    ...faults,
    'orders never finished': orderCount - told.length,
    'server errors': serverErrors,
    'card numbers in requests': countCardNumbers(network.sent.join('\n')),
    'card numbers in the database': countCardNumbers(dump.toString()),
    'card numbers in logs and mail': countCardNumbers(
      readFileSync(logFile, 'utf8') + JSON.stringify(inbox.messages),
    ),
  };
  for (const [title, counts] of Object.entries({
    'Thrown at it': thrown,
    Outcomes: totals,
    Faults: allFaults,
  })) {
    console.log(`\n${title}`);
    for (const [name, value] of Object.entries(counts)) console.log(`${String(value).padStart(7)}  ${name}`);
  }
  return Object.values(allFaults).every((value) => value === 0);
}

console.log(`Placing ${orderCount} orders through two servers, with seed ${seed}`);
const passed = await run().catch((error: unknown) => console.error(error));
await postgres.stop();
if (passed) rmSync(folder, { recursive: true });
console.log(
  passed ? `\nPassed in ${Math.round(process.uptime())} s` : `\nFAILED. The servers' log is ${logFile}`,
);
// Ends the servers too, and any shopper who is still waiting.
process.exit(passed ? 0 : 1);
