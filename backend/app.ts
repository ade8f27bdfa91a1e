import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import { sql } from 'drizzle-orm';
import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { MINUTE_MS } from '@/domain/londonTime';
import { healthSchema, SERVER_TIME_HEADER } from '@/domain/wire/auth';
import type { Api, Context, Routes } from './context';
import { Refusal } from './errors';
import { features } from './features';
import { guardOperator } from './features/admin';
import { serveAssociationFiles } from './features/auth/associationFiles';
import { guardCustomer } from './features/auth/sessions';
import { shareAllowance } from './http/allowances';
import { documentScope, publishApiDocs } from './http/apiDocs';
import { replyToError } from './http/errorHandler';
import { loggerOptions } from './http/logging';
import { checkRequest, writeReply } from './http/schemaCompilers';
import { serveWebApp } from './http/webApp';

export type Dependencies = Omit<Context, 'log'> & { logStream?: NodeJS.WritableStream };

const BODY_LIMIT_BYTES = 256 * 1024;

const probeRoutes: Routes = (api, { db, settings }) => {
  const schema = { response: { 200: healthSchema } };
  const health = { status: 'ok', demo: settings.demo } as const;
  api.get('/health', { schema, logLevel: 'warn', exposeHeadRoute: true }, () => health);
  api.get('/ready', { schema, logLevel: 'warn' }, async () => {
    await db.execute(sql`select 1`).catch(() => {
      throw new Refusal(503, 'not_ready', 'The database is not answering');
    });
    return health;
  });
};

function mountApi(api: Api, context: Context) {
  const spendRequest = shareAllowance(context, {
    name: 'requests',
    max: context.settings.requestsPerMinute,
    windowMs: MINUTE_MS,
  });
  const scope = (
    prefix: string,
    scheme: Parameters<typeof documentScope>[1],
    routes: (Routes | undefined)[],
  ) =>
    api.register(
      async (scoped: Api) => {
        documentScope(scoped, scheme);
        for (const mount of routes) mount?.(scoped, context);
      },
      { prefix },
    );
  const limitRate: Routes = (scoped) => scoped.addHook('onRequest', (request) => spendRequest(request.ip));

  api.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, context.now().getTime()).header('cache-control', 'no-store');
    done();
  });
  scope('', undefined, [probeRoutes]);
  scope('', undefined, [limitRate, ...features.map((feature) => feature.publicRoutes)]);
  scope('', 'customer', [limitRate, guardCustomer, ...features.map((feature) => feature.customerRoutes)]);
  scope('/admin', 'operator', [
    limitRate,
    guardOperator,
    ...features.map((feature) => feature.operatorRoutes),
  ]);
}

/** Builds the server without listening, so that a caller can add routes first. */
export async function createApp({
  logStream,
  ...dependencies
}: Dependencies): Promise<{ app: Api; context: Context }> {
  const { settings } = dependencies;
  const app: Api = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 5 * MINUTE_MS,
    trustProxy: settings.trustProxy ?? false,
    frameworkErrors: replyToError,
  }).withTypeProvider<ZodTypeProvider>();
  const context = { ...dependencies, log: app.log };

  app.setValidatorCompiler(checkRequest).setSerializerCompiler(writeReply).setErrorHandler(replyToError);
  // The route's pattern stands in for the address, whose query may hold what a customer typed.
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        frameSrc: ['https:', ...(settings.frameSources ?? [])],
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
  });
  if (settings.allowedOrigins) {
    const methods = ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, {
      origin: settings.allowedOrigins,
      methods,
      exposedHeaders: [SERVER_TIME_HEADER, 'etag'],
    });
  }
  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await publishApiDocs(app);
  await app.register(async (api: Api) => mountApi(api, context), { prefix: '/api' });
  serveAssociationFiles(app, context);
  await serveWebApp(app, settings.webDir);
  return { app, context };
}
