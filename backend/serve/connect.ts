import { CommandFailure, reasonFor } from '../cli/failure';
import { openPostgres } from '../db/postgres';

export const connect = (databaseUrl: string) =>
  openPostgres(databaseUrl).catch((error: unknown) => {
    throw new CommandFailure(`The database in DATABASE_URL cannot be used: ${reasonFor(error)}.`);
  });
