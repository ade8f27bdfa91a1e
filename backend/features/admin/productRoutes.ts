import { newProductSchema, productChangeSchema, productQuerySchema } from '@/domain/wire/adminCatalogue';
import { productSchema } from '@/domain/wire/catalogue';
import { idParamsSchema, listOf } from '@/domain/wire/common';
import type { Routes } from '../../context';
import { addProduct, changeProduct, listProducts, readProduct } from './products';

const EXAMPLE = {
  sku: '0017',
  name: 'Unsalted butter',
  categoryId: 'an id from GET /categories',
  packSize: '40 x 250 g',
  unitPricePence: 7850,
  vatRate: 0,
  storage: 'Chilled',
  allergens: ['Milk'],
};

export const productRoutes: Routes = (api, { db }) => {
  const params = idParamsSchema;
  const response = { 200: productSchema };

  api.get(
    '/products',
    {
      schema: {
        summary: 'Find products, including those off sale',
        querystring: productQuerySchema,
        response: { 200: listOf(productSchema) },
      },
    },
    ({ query }) => listProducts(db, query),
  );

  api.post(
    '/products',
    {
      schema: {
        summary: 'Add a product',
        body: newProductSchema.meta({ examples: [EXAMPLE] }),
        response: { 201: productSchema },
      },
    },
    async ({ body }, reply) => reply.code(201).send(await addProduct(db, body)),
  );

  api.get('/products/:id', { schema: { summary: 'Read a product', params, response } }, (request) =>
    readProduct(db, request.params.id),
  );

  api.patch(
    '/products/:id',
    {
      schema: {
        summary: "Change a product's price, stock, nutrients or other fields, or take it off sale",
        params,
        body: productChangeSchema.meta({ examples: [{ unitPricePence: 1999, stockState: 'low' }] }),
        response,
      },
    },
    async (request) => {
      const { product, was } = await changeProduct(db, request.params.id, () => request.body);
      request.changeOutcome = { sku: product.sku, was };
      return product;
    },
  );
};
