import type { Received } from '@talaan/core/api/endpoint';
import { mediaTypes, type FileEndpoint } from '@talaan/core/api/files';
import contentDisposition from 'content-disposition';

import { checkedRoute, type Call, type Route } from './route';

export interface PlannedFile {
  /** Without the extension. Any text will do. */
  name: string;
  /** Runs once the transaction has ended and the connection is free. */
  write(): Promise<Uint8Array>;
}

const LONGEST_NAME = 100;

function attachment(name: string, extension: string): string {
  const words = name.replace(/[^\p{L}\p{M}\p{N},()_-]+/gu, ' ');
  const fileName = `${[...words].slice(0, LONGEST_NAME).join('').trim()}.${extension}`;
  return contentDisposition(fileName, { fallback: fileName.normalize('NFD').replace(/[^ -~]/g, '') });
}

/** A `route` whose reply is a file. The handler reads the records, and leaves the slow part to `write`. */
export function fileRoute<E extends FileEndpoint>(
  endpoint: E,
  plan: (call: Call, input: Received<E>) => Promise<PlannedFile>,
): Route {
  const planning = checkedRoute(endpoint, plan);
  return {
    ...planning,
    async answer(request, services, reply) {
      const { name, write } = await planning.answer(request, services, reply);
      const content = await write();
      reply.type(mediaTypes[endpoint.file]).header('content-disposition', attachment(name, endpoint.file));
      return content;
    },
  };
}
