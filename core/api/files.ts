import * as z from 'zod';

import { endpoint, type Endpoint } from './endpoint';

export const mediaTypes = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** What a client makes of the reply's body and its Content-Disposition. */
const namedFile = z.object({ name: z.string(), content: z.instanceof(ArrayBuffer) });
type NamedFile = z.infer<typeof namedFile>;

export interface FileEndpoint<
  Path extends string = string,
  Input extends z.ZodObject = z.ZodObject,
> extends Endpoint<Path, Input, typeof namedFile> {
  file: keyof typeof mediaTypes;
}

/** A call whose reply is a file. A refusal is JSON, as everywhere. */
export function fileEndpoint<Path extends string, Input extends z.ZodObject>(
  method: 'GET' | 'POST',
  path: Path,
  { file, ...details }: Omit<FileEndpoint<Path, Input>, 'method' | 'path' | 'reply'>,
): FileEndpoint<Path, Input> {
  return { ...endpoint(method, path, { ...details, reply: namedFile }), file };
}

/** The server sends the name in quotes, and also in UTF-8 when it is not ASCII. */
export function fileOf(disposition: string, content: ArrayBuffer): NamedFile {
  const [, plain = '', encoded] = /filename="([^"]*)"(?:; filename\*=UTF-8''(.*))?/.exec(disposition) ?? [];
  return { name: encoded ? decodeURIComponent(encoded) : plain, content };
}
