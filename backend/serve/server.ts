import { existsSync } from 'node:fs';
import { createSmtpMailer } from '../adapters/mailer';
import { createProcessor } from '../adapters/processor';
import { createApp } from '@/backend/app';
import type { Settings } from '../context';
import { startJobs } from '../jobs';
import { WEB_DIR } from '../paths';
import { connect } from './connect';
import type { ServerEnvironment } from './environment';

function settingsFrom(env: ServerEnvironment): Settings {
  const { ANDROID_PACKAGE: packageName, ANDROID_FINGERPRINTS: fingerprints } = env;
  return {
    secret: env.LARDER_SECRET,
    publicUrl: env.PUBLIC_URL,
    demo: false,
    logLevel: env.LOG_LEVEL,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    trustProxy: env.TRUST_PROXY?.join(),
    webDir: existsSync(WEB_DIR) ? WEB_DIR : undefined,
    allowedOrigins: env.ALLOWED_ORIGINS,
    frameSources: [new URL(env.PROCESSOR_URL).origin],
    appleAppId: env.APPLE_APP_ID,
    androidApp: packageName && fingerprints ? { packageName, fingerprints } : undefined,
  };
}

export async function startServer(env: ServerEnvironment) {
  const database = await connect(env.DATABASE_URL);
  const { app, context } = await createApp({
    db: database.db,
    now: () => new Date(),
    mailer: createSmtpMailer({ url: env.SMTP_URL, from: env.MAIL_FROM }),
    processor: createProcessor({
      url: env.PROCESSOR_URL,
      key: env.PROCESSOR_KEY,
      timeoutMs: env.PROCESSOR_TIMEOUT_MS,
    }),
    settings: settingsFrom(env),
  });
  if (!context.settings.webDir) app.log.warn('serving the API alone: `npm run build` makes the web app');

  const jobs = await startJobs(context);
  await app.listen({ port: env.PORT, host: env.HOST });

  async function close() {
    app.log.info('finishing the requests in flight');
    // A kept-alive connection whose request ends after this point would otherwise hold the server open.
    const sweeper = setInterval(() => app.server.closeIdleConnections(), 100);
    await Promise.all([app.close(), jobs.stop()]).finally(() => clearInterval(sweeper));
    await database.close();
    app.log.info('stopped');
  }
  return { log: app.log, close };
}
