import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps what it is sent. */
export async function startInbox() {
  const messages: { to?: string; raw: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      text(stream).then((raw) => done(void messages.push({ to: envelope.rcptTo[0]?.address, raw })), done);
    },
  });
  // A sender that is killed mid-message must not take the inbox with it.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    /** The newest sign-in code sent to an address. */
    codeFor: (email: string) =>
      messages.map(({ to, raw }) => to === email && /code is (\d{6})/.exec(raw)?.[1]).findLast(Boolean) ||
      undefined,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
