import { eq } from 'drizzle-orm';
import { newCategorySchema } from '@/domain/wire/adminCatalogue';
import { categorySchema, type Category } from '@/domain/wire/catalogue';
import { idParamsSchema, listOf } from '@/domain/wire/common';
import type { Routes } from '../../context';
import type { Database } from '../../db/database';
import { categories, products } from '../../db/schema/catalogue';
import { conflict, found } from '../../errors';
import { listCategories } from '../catalogue/categories';
import { CategoryTree } from './categoryTree';
import { publish } from './publish';

async function save(tx: Database, tree: CategoryTree, category: Category): Promise<Category> {
  if (category.parentId) found(tree.get(category.parentId), 'parent category');
  await tx
    .insert(categories)
    .values(tree.place(category))
    .onConflictDoUpdate({ target: categories.id, set: category });
  return category;
}

export const categoryRoutes: Routes = (api, { db }) => {
  api.get(
    '/categories',
    { schema: { summary: 'List the categories', response: { 200: listOf(categorySchema) } } },
    async () => ({ items: await listCategories(db) }),
  );

  api.post(
    '/categories',
    { schema: { summary: 'Add a category', body: newCategorySchema, response: { 201: categorySchema } } },
    async ({ body }, reply) => {
      const category = await publish(db, async (tx) => {
        const tree = await CategoryTree.load(tx);
        return save(tx, tree, { ...tree.draft(body.name, body.parentId ?? null), ...body });
      });
      return reply.code(201).send(category);
    },
  );

  api.patch(
    '/categories/:id',
    {
      schema: {
        summary: 'Rename, move or reorder a category',
        params: idParamsSchema,
        body: newCategorySchema.partial(),
        response: { 200: categorySchema },
      },
    },
    ({ params, body }) =>
      publish(db, async (tx) => {
        const tree = await CategoryTree.load(tx);
        return save(tx, tree, { ...found(tree.get(params.id), 'category'), ...body });
      }),
  );

  api.delete(
    '/categories/:id',
    { schema: { summary: 'Remove an empty category', params: idParamsSchema } },
    async ({ params: { id } }, reply) => {
      await publish(db, async (tx) => {
        const held =
          (await tx.$count(products, eq(products.categoryId, id))) +
          (await tx.$count(categories, eq(categories.parentId, id)));
        if (held > 0) throw conflict('not_empty', 'Move its products and subcategories elsewhere first');
        found((await tx.delete(categories).where(eq(categories.id, id)).returning())[0], 'category');
      });
      return reply.code(204).send();
    },
  );
};
