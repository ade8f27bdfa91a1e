/** A refusal that the caller can act on. Its message is shown to people as it stands. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

export const badRequest = (code: string, message: string, details?: unknown) =>
  new Refusal(400, code, message, details);

export const conflict = (code: string, message: string, details?: unknown) =>
  new Refusal(409, code, message, details);

export const notFound = (thing: string) => new Refusal(404, 'not_found', `That ${thing} was not found`);

export const unauthorised = (message = 'Sign in again to continue') =>
  new Refusal(401, 'unauthorised', message);

export function found<Value>(value: Value | undefined, thing: string): Value {
  if (value === undefined) throw notFound(thing);
  return value;
}

/** Fetch and the database layer wrap the error that says what happened. */
export const rootCause = (error: Error): Error =>
  error.cause instanceof Error ? rootCause(error.cause) : error;
