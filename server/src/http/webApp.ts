import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const fingerprinted = /[0-9a-f]{32}/;

/** Serves the built web app. Every screen's address gives its page. */
export async function webApp(server: FastifyInstance, { root }: { root: string }) {
  // A school may serve Talaan on its own network, without HTTPS.
  await server.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await server.register(staticFiles, {
    root,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const immutable = fingerprinted.test(path.slice(root.length));
      response.setHeader('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  server.get<{ Params: { '*': string } }>('/*', (request, reply) =>
    /^api\/|\.\w+$/.test(request.params['*']) ? reply.callNotFound() : reply.sendFile('index.html'),
  );
}
