import { createTransform, type PersistConfig, type PersistedState } from 'redux-persist';
import type { BasketState } from './slice';

// Lines are stored as rows rather than objects, because the whole basket is written on every tap.
type LineRow = [
  id: string,
  qty: number,
  position: number,
  addedAt: number,
  seenPence: number | null,
  leftOver: 0 | 1,
];
type EditRow = [id: string, seq: number, updatedAt: number, addedAt: number];

const lineRows = createTransform<BasketState['lines'], LineRow[]>(
  (lines) =>
    Object.entries(lines).map(([id, line]) => [
      id,
      line.qty,
      line.position,
      line.addedAt,
      line.seenPricePence,
      line.leftOver ? 1 : 0,
    ]),
  (rows) =>
    Object.fromEntries(
      rows.map(([id, qty, position, addedAt, seenPricePence, leftOver]) => [
        id,
        { qty, position, addedAt, seenPricePence, leftOver: leftOver === 1 },
      ]),
    ),
  { whitelist: ['lines'] },
);

const editRows = createTransform<BasketState['unsent'], EditRow[]>(
  (unsent) => Object.entries(unsent).map(([id, edit]) => [id, edit.seq, edit.updatedAt, edit.addedAt]),
  (rows) =>
    Object.fromEntries(rows.map(([id, seq, updatedAt, addedAt]) => [id, { seq, updatedAt, addedAt }])),
  { whitelist: ['unsent'] },
);

/** A launch with nothing to send takes a new device id, or a restored backup would pass for its original. */
async function renewDeviceId(stored: (PersistedState & Partial<BasketState>) | undefined) {
  return stored && Object.keys(stored.unsent ?? {}).length === 0 ? { ...stored, deviceId: '' } : stored;
}

export const storedBasket: Partial<PersistConfig<BasketState>> = {
  blacklist: ['passedOver'],
  transforms: [lineRows, editRows],
  migrate: renewDeviceId,
};
