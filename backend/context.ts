import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Mailer } from './adapters/mailer';
import type { Processor } from './adapters/processor';
import type { Database } from './db/database';

export interface Settings {
  /** Signs access tokens and keys the hashes of passcodes. */
  secret: string;
  /** Where customers open the web app. Passkeys belong to its host. */
  publicUrl: string;
  /** Says so in the app, and accepts the passcode 123456 in place of e-mailed ones. */
  demo: boolean;
  logLevel: string;
  /** Requests a minute from one address, over all copies of the server. */
  requestsPerMinute: number;
  /** The proxies whose X-Forwarded-For is believed, as addresses or CIDR ranges separated by commas. */
  trustProxy?: string;
  /** The folder of the web build. Without it only the API is served. */
  webDir?: string;
  /** Origins other than this server's that browsers may call from, such as Expo's dev server. */
  allowedOrigins?: string[];
  /** Where the processor's pages may come from, besides any https address. */
  frameSources?: string[];
  /** TEAMID.bundle.id of the iOS app, for passkeys. */
  appleAppId?: string;
  /** The Android app's package and its signing certificates' SHA-256 fingerprints, for passkeys. */
  androidApp?: { packageName: string; fingerprints: string[] };
}

export interface Context {
  db: Database;
  /** Every decision about time asks this, never the database or `Date`, so that tests can move it. */
  now: () => Date;
  mailer: Mailer;
  processor: Processor;
  settings: Settings;
  log: FastifyBaseLogger;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, context: Context) => void;

/** Work that repeats. It finds what is due in the database, so running it twice or late is harmless. */
export interface Job {
  name: string;
  everySeconds: number;
  run: (context: Context) => Promise<void>;
}

export interface Feature {
  /** Under /api, open to anyone. */
  publicRoutes?: Routes;
  /** Under /api, with `request.customerId` taken from the access token. */
  customerRoutes?: Routes;
  /** Under /api/admin. */
  operatorRoutes?: Routes;
  jobs?: Job[];
  /** Clears what the feature holds on a customer, inside the transaction that deletes the account. */
  forgetCustomer?: (tx: Database, customerId: string, context: Context) => Promise<unknown>;
}
