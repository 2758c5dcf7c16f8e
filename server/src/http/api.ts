import { hash } from 'node:crypto';

import etag from '@fastify/etag';
import swagger from '@fastify/swagger';
import { API_PREFIX, hasBody, type Endpoint } from '@talaan/core/api/endpoint';
import { errorReply } from '@talaan/core/api/errors';
import { mediaTypes } from '@talaan/core/api/files';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { errorHandler } from './errorHandler';
import { pathSchema, type Area, type RouteServices } from './route';
import { uploadRoute } from './uploads';

function responseOf({ file, reply }: Endpoint) {
  return file ? { content: { [mediaTypes[file]]: { schema: z.file() } } } : reply;
}

export async function api(
  server: FastifyInstance,
  { areas, services }: { areas: Record<string, Area>; services: RouteServices },
) {
  // Routes validate for themselves, after the token and the permission.
  server.setValidatorCompiler(() => () => true);
  // A reply holds only what its schema names, so a stray column can't leak.
  server.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
  });
  server.decorateRequest('caller', null);
  server.addHook('onRequest', (_request, reply, next) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    next();
  });

  await server.register(etag, { hashFn: (payload) => hash('sha1', payload, 'base64url') });
  await server.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Talaan', version: '1' },
      servers: [{ url: API_PREFIX }],
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
  });
  server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());

  for (const [name, { routes, unique }] of Object.entries(areas)) {
    for (const { endpoint, admit, answer } of routes) {
      const route: RouteOptions = {
        method: endpoint.method,
        url: endpoint.path,
        schema: {
          tags: [name],
          summary: endpoint.summary,
          security: endpoint.needs === 'nothing' ? [] : [{ token: [] }],
          params: pathSchema(endpoint),
          [hasBody(endpoint) ? 'body' : 'querystring']: endpoint.input,
          response: { 200: responseOf(endpoint), default: errorReply },
        },
        onRequest: admit ? [(request) => admit(request, services)] : [],
        errorHandler: errorHandler(unique),
        handler: (request, reply) => answer(request, services, reply),
      };
      if (endpoint.upload) await server.register(uploadRoute, { route });
      else server.route(route);
    }
  }
}
