import { and, eq, gte, isNull, lt } from 'drizzle-orm';
import { londonDay, londonInstant, londonSpan, shiftDay, weekdayOf } from '@/domain/londonTime';
import { bookingWindow, SLOT_DAYS_AHEAD } from '@/domain/slots';
import type { Slot, SlotQuery } from '@/domain/wire/branches';
import { statement, type Database } from '../../db/database';
import { branches, closures, slots, slotTemplates } from '../../db/schema/branches';

// Slots are made a week early, so that none is missing at midnight or after the job has been down.
const DAYS_GENERATED = SLOT_DAYS_AHEAD + 7;

const applyPlan = statement(
  'apply_slot_plan',
  `with plan as (
     select * from jsonb_to_recordset($4::text::jsonb)
       as p(fulfilment text, starts_at timestamptz, ends_at timestamptz, capacity int)
   ), withdrawn as (
     update slots set withdrawn_at = $2
     where branch_id = $1 and starts_at >= $3 and withdrawn_at is null
       and (fulfilment, starts_at, ends_at) not in (select fulfilment, starts_at, ends_at from plan)
   )
   insert into slots as s (branch_id, fulfilment, starts_at, ends_at, capacity)
   select $1, fulfilment, starts_at, ends_at, capacity from plan
   on conflict (branch_id, fulfilment, starts_at, ends_at) do update
     set capacity = greatest(excluded.capacity, s.booked), withdrawn_at = null
     where s.capacity <> greatest(excluded.capacity, s.booked) or s.withdrawn_at is not null`,
);

/** Brings a branch's coming slots into line with its templates and closures. Booked places are never taken away. */
export function generateSlots(db: Database, now: Date, branchId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.select({ id: branches.id }).from(branches).where(eq(branches.id, branchId)).for('no key update');
    const templates = await tx.select().from(slotTemplates).where(eq(slotTemplates.branchId, branchId));
    const closed = await tx.select().from(closures).where(eq(closures.branchId, branchId));
    const tomorrow = shiftDay(londonDay(now), 1);
    const plan = new Map<string, unknown>();
    for (let ahead = 0; ahead < DAYS_GENERATED; ahead++) {
      const day = shiftDay(tomorrow, ahead);
      if (closed.some((closure) => closure.day === day)) continue;
      for (const { weekday, fulfilment, starts, ends, capacity } of templates) {
        if (weekday !== weekdayOf(day)) continue;
        const { start, end } = londonSpan(day, starts, ends);
        // When the clocks go forward, a slot in the lost hour has no length or repeats another.
        if (end <= start) continue;
        plan.set(`${fulfilment} ${start} ${end}`, {
          fulfilment,
          starts_at: new Date(start),
          ends_at: new Date(end),
          capacity,
        });
      }
    }
    await applyPlan(tx, branchId, now, new Date(londonInstant(tomorrow)), JSON.stringify([...plan.values()]));
  });
}

export async function generateAllSlots(db: Database, now: Date): Promise<void> {
  for (const { id } of await db.select({ id: branches.id }).from(branches)) await generateSlots(db, now, id);
}

export async function listOpenSlots(
  db: Database,
  now: Date,
  { branchId, fulfilment }: SlotQuery,
): Promise<Slot[]> {
  const { from, until } = bookingWindow(now.getTime());
  const rows = await db
    .select()
    .from(slots)
    .where(
      and(
        eq(slots.branchId, branchId),
        eq(slots.fulfilment, fulfilment),
        gte(slots.startsAt, new Date(from)),
        lt(slots.startsAt, new Date(until)),
        lt(slots.booked, slots.capacity),
        isNull(slots.withdrawnAt),
      ),
    )
    .orderBy(slots.startsAt);
  return rows.map(({ startsAt, endsAt, withdrawnAt, ...slot }) => ({
    ...slot,
    start: startsAt.toISOString(),
    end: endsAt.toISOString(),
  }));
}
