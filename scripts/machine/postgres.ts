import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './freePort';
import { isRoot, postgresBinDir } from './programs';

const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));

export async function queryOnce<Row extends object>(databaseUrl: string, sql: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query<Row>(sql).finally(() => client.end())).rows;
}

/** Makes an empty database on a server and returns its address. */
export async function createDatabase(serverUrl: string, name = `test_${randomUUID().replaceAll('-', '')}`) {
  await queryOnce(serverUrl, `create database ${pg.escapeIdentifier(name)}`);
  return new URL(name, serverUrl).href;
}

export const dropDatabase = (serverUrl: string, name: string) =>
  queryOnce(serverUrl, `drop database if exists ${pg.escapeIdentifier(name)}`);

export async function recreateDatabase(serverUrl: string, name: string) {
  await dropDatabase(serverUrl, name);
  return createDatabase(serverUrl, name);
}

/** A PostgreSQL server of our own on loopback. Its folder is thrown away on `stop`, unless `keepIn` names one. */
export async function startPostgres({ fsync = false, keepIn }: { fsync?: boolean; keepIn?: string } = {}) {
  const bin = postgresBinDir();
  const dir = keepIn ?? mkdtempSync(join(tmpdir(), 'larder-postgres-'));
  mkdirSync(dir, { recursive: true });
  // PostgreSQL refuses to run as root.
  const owner = isRoot ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(bin, program), ['-D', join(dir, 'data'), ...args], { ...owner, cwd: dir });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k '' -c fsync=${fsync} -c max_connections=300`;
  const control = (...args: string[]) =>
    run('pg_ctl', '-w', '-l', join(dir, 'log'), '-o', options, '-m', 'fast', ...args);
  if (!existsSync(join(dir, 'data')))
    await run('initdb', '-U', 'larder', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await control('start');

  return {
    url: `postgres://larder@127.0.0.1:${port}/postgres`,
    restart: () => control('restart'),
    async stop() {
      await control('stop');
      if (!keepIn) rmSync(dir, { recursive: true });
    },
  };
}
