import { gte } from 'drizzle-orm';
import { londonDay, shiftDay } from '@/domain/londonTime';
import type { Branch } from '@/domain/wire/branches';
import type { Database } from '../../db/database';
import { branches, closures } from '../../db/schema/branches';

export async function listBranches(db: Database, now: Date): Promise<Branch[]> {
  const rows = await db.select().from(branches).orderBy(branches.name);
  // Yesterday's closure still matters to hours that run overnight.
  const closed = await db
    .select()
    .from(closures)
    .where(gte(closures.day, shiftDay(londonDay(now), -1)))
    .orderBy(closures.day);
  return rows.map((branch) => ({
    ...branch,
    closures: closed
      .filter(({ branchId }) => branchId === branch.id)
      .map(({ day, reason }) => ({ day, reason })),
  }));
}
