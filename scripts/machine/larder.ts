import { join } from 'node:path';
import { DIST_DIR } from '@/backend/paths';
import { freePort } from './freePort';
import { startServerProcess } from './serverProcess';

export const LARDER_BIN = join(DIST_DIR, 'server/larder.mjs');

interface Surroundings {
  databaseUrl: string;
  smtpUrl: string;
  processor: { url: string; key: string };
  logFile: string;
  port?: number;
  env?: Record<string, string>;
}

/** The built `larder serve`, in a process of its own. */
export async function serveLarder({ databaseUrl, smtpUrl, processor, logFile, port, env }: Surroundings) {
  const PORT = String(port ?? (await freePort()));
  const url = `http://127.0.0.1:${PORT}`;
  const server = await startServerProcess({
    args: [LARDER_BIN, 'serve'],
    probeUrl: `${url}/api/health`,
    logFile,
    env: {
      PORT,
      HOST: '127.0.0.1',
      PUBLIC_URL: url,
      DATABASE_URL: databaseUrl,
      LARDER_SECRET: 'a secret for servers that are thrown away',
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'orders@example.com',
      PROCESSOR_URL: processor.url,
      PROCESSOR_KEY: processor.key,
      REQUESTS_PER_MINUTE: '1000000',
      ...env,
    },
  });
  return { ...server, url };
}
