import fastifyStatic from '@fastify/static';
import type { Api } from '../context';
import { notFound } from '../errors';

const HASHED_NAME = /[0-9a-f]{32}/;

/** Serves the web build, and its page for any address that the app's own router may know. */
export async function serveWebApp(app: Api, webDir: string | undefined) {
  if (webDir) {
    await app.register(fastifyStatic, { root: webDir, preCompressed: true, cacheControl: false });
    app.addHook('onSend', (request, reply, _payload, done) => {
      if (request.routeOptions.url === '/*' || request.is404) {
        const lasting = !request.is404 && HASHED_NAME.test(request.url);
        reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      }
      done();
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isAppRoute = request.method === 'GET' && !/^\/api(\/|$)|^[^?]*\./.test(request.url);
    if (!webDir || !isAppRoute) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
