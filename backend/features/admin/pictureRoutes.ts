import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { MAX_PICTURES } from '@/domain/wire/adminCatalogue';
import { productSchema } from '@/domain/wire/catalogue';
import { idParamsSchema } from '@/domain/wire/common';
import type { Routes } from '../../context';
import type { Database } from '../../db/database';
import { pictures } from '../../db/schema/operators';
import { badRequest, conflict, found } from '../../errors';
import { changeProduct, readProduct } from './products';

const MAX_PICTURE_BYTES = 2_000_000;

// How each kind of file starts, in hex. SVG is left out because it can hold scripts.
const SIGNATURES = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};
const MEDIA_TYPES = Object.keys(SIGNATURES);
const NOT_A_PICTURE = 'Send a JPEG, PNG or WebP file as the body';

/** The type comes from the content, whatever the sender called it. */
async function storePicture(db: Database, content: Buffer): Promise<string> {
  const start = content.toString('hex', 0, 12);
  const [mediaType] = Object.entries(SIGNATURES).find(([, signature]) => signature.test(start)) ?? [];
  if (!mediaType) throw badRequest('not_a_picture', NOT_A_PICTURE);
  const id = createHash('sha256').update(content).digest('hex');
  await db.insert(pictures).values({ id, mediaType, content }).onConflictDoNothing();
  return `/api/pictures/${id}`;
}

export const pictureUploadRoutes: Routes = (api, { db }) => {
  api.addContentTypeParser(MEDIA_TYPES, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  const upload = {
    description: `${NOT_A_PICTURE}, of 2 MB or less.`,
    consumes: MEDIA_TYPES,
    body: z.custom<Buffer>(Buffer.isBuffer, NOT_A_PICTURE).meta({ type: 'string', format: 'binary' }),
  };

  api.post(
    '/pictures',
    {
      bodyLimit: MAX_PICTURE_BYTES,
      schema: {
        ...upload,
        summary: "Upload a picture, for a promotion's banner or for several products",
        response: { 201: z.object({ url: z.string() }) },
      },
    },
    async (request, reply) => {
      const url = await storePicture(db, request.body);
      request.changeOutcome = { url };
      return reply.code(201).send({ url });
    },
  );

  api.post(
    '/products/:id/pictures',
    {
      bodyLimit: MAX_PICTURE_BYTES,
      schema: {
        ...upload,
        summary: 'Add a picture to a product',
        params: idParamsSchema,
        response: { 200: productSchema },
      },
    },
    async (request) => {
      const { id } = await readProduct(db, request.params.id);
      const url = await storePicture(db, request.body);
      const { product } = await changeProduct(db, id, (current) => {
        const imageUrls = [...new Set([...current.imageUrls, url])];
        if (imageUrls.length <= MAX_PICTURES) return { imageUrls };
        throw conflict(
          'too_many_pictures',
          `A product has up to ${MAX_PICTURES} pictures. Remove one from its imageUrls`,
        );
      });
      request.changeOutcome = { sku: product.sku, url };
      return product;
    },
  );
};

export const pictureRoutes: Routes = (api, { db }) => {
  api.get(
    '/pictures/:hash',
    { schema: { summary: 'Fetch an uploaded picture', params: z.object({ hash: z.hash('sha256') }) } },
    async ({ params }, reply) => {
      const [picture] = await db.select().from(pictures).where(eq(pictures.id, params.hash));
      const { id, mediaType, content } = found(picture, 'picture');
      return reply
        .type(mediaType)
        .headers({
          etag: `"${id}"`,
          'cache-control': 'public, max-age=31536000, immutable',
          'content-security-policy': "default-src 'none'; sandbox",
        })
        .send(content);
    },
  );
};
