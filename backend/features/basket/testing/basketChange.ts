import { randomUUID } from 'node:crypto';

let lastSeq = 0;

/** A body for PUT /basket that sets each of `lines` ({ productId, qty }) as edits made at `at`. */
export const basketChange = (
  lines: readonly object[],
  at: number | Date,
  deviceId: string = randomUUID(),
) => ({
  deviceId,
  edits: lines.map((line) => ({ seq: ++lastSeq, updatedAt: new Date(at).toISOString(), ...line })),
});
