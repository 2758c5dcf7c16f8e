import multipart from '@fastify/multipart';
import { MAX_FILE_MEGABYTES, MEGABYTE } from '@talaan/core/imports/limits';
import type { FastifyInstance, RouteOptions } from 'fastify';

import { Refusal } from './refusal';

/** Serves a route whose body is a form with a file. It has a scope of its own, so other routes skip these hooks. */
export async function uploadRoute(server: FastifyInstance, { route }: { route: RouteOptions }) {
  await server.register(multipart, {
    limits: { fileSize: MAX_FILE_MEGABYTES * MEGABYTE, files: 1, fields: 10, fieldSize: 1000 },
  });
  server.addHook('preValidation', async (request) => {
    if (!request.isMultipart()) return;
    const body: Record<string, unknown> = {};
    try {
      for await (const part of request.parts()) {
        body[part.fieldname] =
          part.type === 'file'
            ? new File([(await part.toBuffer()) as Buffer<ArrayBuffer>], part.filename)
            : part.value;
      }
    } catch (error) {
      throw error instanceof server.multipartErrors.RequestFileTooLargeError
        ? new Refusal(413, 'fileTooLarge', { values: { limit: MAX_FILE_MEGABYTES } })
        : new Refusal(400, 'badRequest');
    }
    request.body = body;
  });
  server.route({ ...route, schema: { ...route.schema, consumes: ['multipart/form-data'] } });
}
