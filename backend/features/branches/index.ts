import { branchSchema, slotQuerySchema, slotSchema } from '@/domain/wire/branches';
import { listOf } from '@/domain/wire/common';
import type { Feature } from '../../context';
import { listBranches } from './branches';
import { generateAllSlots, listOpenSlots } from './slots';

export const branchesFeature: Feature = {
  customerRoutes(api, { db, now }) {
    api.get(
      '/branches',
      { schema: { summary: 'List branches by name', response: { 200: listOf(branchSchema) } } },
      async () => ({ items: await listBranches(db, now()) }),
    );

    api.get(
      '/slots',
      {
        schema: {
          summary: 'List the slots with room, from tomorrow to 14 days ahead',
          querystring: slotQuerySchema,
          response: { 200: listOf(slotSchema) },
        },
      },
      async ({ query }) => ({ items: await listOpenSlots(db, now(), query) }),
    );
  },

  jobs: [{ name: 'generate-slots', everySeconds: 3600, run: ({ db, now }) => generateAllSlots(db, now()) }],
};
