import type { z } from 'zod';
import { badRequest } from '../../errors';

export const encodeCursor = (place: unknown) => Buffer.from(JSON.stringify(place)).toString('base64url');

export function decodeCursor<Place>(schema: z.ZodType<Place>, cursor: string): Place {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badRequest('invalid_cursor', 'That cursor did not come from this list. Start again without one');
  }
}
