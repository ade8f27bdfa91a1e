import type { FastifyError } from 'fastify';
import { rootCause } from '../errors';

/** Database and mail errors quote their parameters, so only their kind, code and stack are logged. */
function describeError(error: FastifyError) {
  const cause: Error & { code?: unknown } = rootCause(error);
  const mayQuoteInput = 'severity' in cause || 'command' in cause;
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: cause.name,
    code: cause.code,
    message: mayQuoteInput ? 'withheld' : cause.message,
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

export const loggerOptions = (level: string, stream?: NodeJS.WritableStream) => ({
  level,
  stream,
  serializers: { err: describeError },
  hooks: {
    // Pino would otherwise take the line's message from the error's.
    logMethod(this: unknown, args: unknown[], method: (...given: never[]) => void) {
      Reflect.apply(
        method,
        this,
        args.length === 1 && typeof args[0] === 'object' ? [args[0], 'failed'] : args,
      );
    },
  },
});
