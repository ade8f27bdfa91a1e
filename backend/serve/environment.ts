import { z } from 'zod';
import { CommandFailure } from '../cli/failure';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `an address such as ${example}` });

const wholeNumber = (min: number, max: number) => {
  const error = `a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const matching = (pattern: RegExp, error: string) => z.string(error).regex(pattern, error);

const commaSeparated = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item));

const origin = address(/^https?$/, 'https://shop.example.com')
  .refine((url) => !URL.canParse(url) || new URL(url).pathname === '/', 'an address with no path')
  .transform((url) => new URL(url).origin);

const proxy = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'addresses or ranges such as 10.0.0.0/8')
  .refine((range) => !range.endsWith('/0'), 'narrower than the whole internet');

export const databaseSchema = z.object({
  DATABASE_URL: matching(
    /^postgres(ql)?:\/\//,
    'an address such as postgres://larder:password@localhost/larder',
  ),
});

export const serverSchema = databaseSchema
  .extend({
    LARDER_SECRET: matching(
      /^.{32,}$/s,
      '32 or more random characters, such as `openssl rand -hex 32` gives',
    ),
    PUBLIC_URL: origin,
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: matching(
      /^(.*<[^\s@]+@[^\s@]+>|[^\s@<]+@[^\s@>]+)$/,
      'a sender such as Larder <orders@example.com>',
    ),
    PROCESSOR_URL: address(/^https?$/, 'https://cards.example.com'),
    PROCESSOR_KEY: matching(/^[!-~]+$/, "the processor's key, with no spaces"),
    PROCESSOR_TIMEOUT_MS: wholeNumber(100, 20_000).optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65_535).default(8080),
    TRUST_PROXY: commaSeparated(proxy).optional(),
    REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(1200),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
      .default('info'),
    ALLOWED_ORIGINS: commaSeparated(origin).optional(),
    APPLE_APP_ID: matching(
      /^[A-Z0-9]{10}\.[\w.-]+$/,
      'a team id and bundle id such as ABCDE12345.com.example.larder',
    ).optional(),
    ANDROID_PACKAGE: matching(/^\w+(\.\w+)+$/, 'a package name such as com.example.larder').optional(),
    ANDROID_FINGERPRINTS: commaSeparated(
      matching(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'SHA-256 fingerprints, each as 32 pairs such as 1A:2B:…'),
    ).optional(),
  })
  .refine((env) => !env.ANDROID_PACKAGE === !env.ANDROID_FINGERPRINTS, {
    path: ['ANDROID_FINGERPRINTS'],
    error: 'given together with ANDROID_PACKAGE',
  });
export type ServerEnvironment = z.infer<typeof serverSchema>;

/** Names every setting that is wrong, and never repeats a value, since most are secret. */
export function readEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  env = process.env,
): z.infer<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path: [name], message }) => {
    const setting = String(name);
    return `  ${setting} ${setting in given ? 'must' : 'is not set. It must'} be ${message}.`;
  });
  throw new CommandFailure(
    ['Check these settings (docs/deploying.md describes them):', ...new Set(faults)].join('\n'),
  );
}
