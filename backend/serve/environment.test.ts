import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { readEnvironment, serverSchema } from './environment';

const guide = readFileSync('docs/deploying.md', 'utf8');
const example = Object.fromEntries(
  [...guide.matchAll(/^export (\w+)=(\S+)/gm)].map(([, name, value]) => [name, value]),
);
const sound = { ...example, LARDER_SECRET: 'x'.repeat(32) };

it("accepts the guide's example, and listens on loopback by default", () => {
  expect(readEnvironment(serverSchema, sound)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
    TRUST_PROXY: ['127.0.0.1'],
  });
});

it('has every setting in the guide', () => {
  for (const name of Object.keys(serverSchema.shape)) expect(guide).toContain(`| \`${name}\``);
});

it('names everything that is missing at once', () => {
  expect(() => readEnvironment(serverSchema, { DATABASE_URL: '' })).toThrow(
    /DATABASE_URL is not set.*LARDER_SECRET.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM.*PROCESSOR_URL.*PROCESSOR_KEY/s,
  );
});

it.each([
  ['LARDER_SECRET', 'too short'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost'],
  ['PUBLIC_URL', 'https://shop.example.com/app'],
  ['PUBLIC_URL', 'shop.test'],
  ['SMTP_URL', 'mail.test'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('names %s set to %s without repeating it', (name, value) => {
  const read = () => readEnvironment(serverSchema, { ...sound, [name]: value });
  expect(read).toThrow(`${name} must be`);
  expect(read).not.toThrow(value);
});
