import { eq } from 'drizzle-orm';
import { listOf } from '@/domain/wire/common';
import { favouriteEditsSchema, favouriteSchema, favouritesReplySchema } from '@/domain/wire/favourites';
import type { Feature } from '../../context';
import { favourites } from '../../db/schema/favourites';
import { editFavourites, listFavourites } from './favourites';

export const favouritesFeature: Feature = {
  customerRoutes(api, { db, now }) {
    api.get(
      '/favourites',
      { schema: { summary: 'List favourites in shelf order', response: { 200: listOf(favouriteSchema) } } },
      async ({ customerId }) => ({ items: await listFavourites(db, customerId) }),
    );

    api.patch(
      '/favourites',
      {
        schema: {
          summary: 'Add, move and remove favourites, and set their quantities',
          description: 'Edits apply in order. One that cannot is listed in `refused`, and the rest still do.',
          body: favouriteEditsSchema,
          response: { 200: favouritesReplySchema },
        },
      },
      ({ customerId, body }) => editFavourites(db, customerId, body.edits, now()),
    );
  },

  forgetCustomer: (tx, customerId) => tx.delete(favourites).where(eq(favourites.customerId, customerId)),
};
