import { rootCause } from '../errors';

/** Something the person at the terminal can put right. It is printed without a stack. */
export class CommandFailure extends Error {}

export const errorCode = (error: unknown) => (error as NodeJS.ErrnoException | undefined)?.code;

export function reasonFor(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const cause = rootCause(error);
  return cause.message || (errorCode(cause) ?? cause.name);
}

/** Says in plain words why a server could not start listening. Other errors pass through. */
export function explainListening(error: unknown, remedy: string): never {
  const { code, syscall, port, address, hostname } = error as Record<string, unknown>;
  if (code === 'EADDRINUSE') throw new CommandFailure(`Port ${port} is already in use. ${remedy}`);
  if (syscall === 'listen' || syscall === 'getaddrinfo') {
    const place = [address ?? hostname, port].filter(Boolean).join(':');
    throw new CommandFailure(`Cannot listen on ${place} (${code}). ${remedy}`);
  }
  throw error;
}
