import { readEnvironment, serverSchema } from '../serve/environment';
import { explainListening } from './failure';
import { closeOnExit } from './shutdown';

export async function runServe(): Promise<void> {
  const env = readEnvironment(serverSchema);
  const { startServer } = await import('../serve/server');
  const server = await startServer(env).catch((error) => explainListening(error, 'Check PORT and HOST.'));
  closeOnExit(server.close, (err) => server.log.fatal({ err }, 'crashed'));
}
