import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from '../context';

const bearer = (description: string) => ({ type: 'http', scheme: 'bearer', description }) as const;

const securitySchemes = {
  customer: bearer('An access token from /auth/otp/verify'),
  refresh: bearer('A refresh token from /auth/otp/verify'),
  operator: bearer('A key from `larder key create`'),
};

export async function publishApiDocs(app: Api) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Larder',
        version: '1',
        description:
          'Amounts are pence before VAT unless named otherwise. Lists are `{ items, nextCursor? }` and errors are `{ code, message, details? }`.',
      },
      components: { securitySchemes },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs', uiConfig: { validatorUrl: null } });
}

/** Marks every route of this scope with the token that it needs, and files it under the first part of its path. */
export function documentScope(scope: Api, scheme?: keyof typeof securitySchemes) {
  scope.addHook('onRoute', (route) => {
    const [, resource] = route.routePath.split('/');
    const tags = [scheme === 'operator' ? `admin: ${resource}` : `${resource}`];
    route.schema = { tags, security: scheme ? [{ [scheme]: [] }] : [], ...route.schema };
  });
}
