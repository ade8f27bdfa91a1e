import { startPostgres } from '@/scripts/machine/postgres';

export default async function setUp(project) {
  const server = await startPostgres();
  project.provide('postgresUrl', server.url);
  return server.stop;
}
