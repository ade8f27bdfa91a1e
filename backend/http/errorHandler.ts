import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { ErrorReply } from '@/domain/wire/common';
import { badRequest, Refusal } from '../errors';

const MAX_FIELDS_NAMED = 20;

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation.slice(0, MAX_FIELDS_NAMED).map(({ instancePath, message }) => ({
      field: instancePath.slice(1).replaceAll('/', '.') || error.validationContext,
      message,
    }));
    return badRequest(
      'invalid',
      fields.map(({ field, message }) => `${field}: ${message}`).join('; '),
      fields,
    );
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return undefined;
  return new Refusal(status, status === 413 ? 'too_large' : 'bad_request', error.message);
}

export function replyToError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const body: ErrorReply = refusal
    ? { code: refusal.code, message: refusal.message, details: refusal.details }
    : { code: 'server_error', message: 'Something went wrong on our side. Try again in a moment' };
  return reply.code(refusal?.status ?? 500).send(body);
}
