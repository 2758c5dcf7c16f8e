import * as z from 'zod';

import type { Permission } from '../accounts/permissions';

export const API_PREFIX = '/api/v1';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

/** One API call. The server's route, the app's request, the form's checks and OpenAPI all come from it. */
export interface Endpoint<
  Path extends string = string,
  Input extends z.ZodObject = z.ZodObject,
  Reply extends z.ZodType = z.ZodType,
> {
  method: Method;
  /** Each `:name` in it is a record's id. */
  path: Path;
  summary: string;
  needs: Permission | 'nothing';
  /** The query of a GET or DELETE, otherwise the body. */
  input: Input;
  reply: Reply;
  /** The kind of file that a `fileEndpoint` replies with. */
  file?: 'pdf' | 'xlsx';
  /** Its input has a file, so its body is a multipart form. */
  upload?: true;
}

export const noInput = z.object({});
export const done = z.object({});

export function endpoint<Path extends string, Input extends z.ZodObject, Reply extends z.ZodType>(
  method: Method,
  path: Path,
  details: Omit<Endpoint<Path, Input, Reply>, 'method' | 'path'>,
): Endpoint<Path, Input, Reply> {
  return { method, path, ...details };
}

export function pathIdNames({ path }: Pick<Endpoint, 'path'>): string[] {
  return path.split('/').flatMap((segment) => (segment.startsWith(':') ? [segment.slice(1)] : []));
}

export function hasBody({ method }: Pick<Endpoint, 'method'>): boolean {
  return method === 'POST' || method === 'PUT';
}

type PathIds<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & PathIds<Rest>
  : Path extends `${string}:${infer Name}`
    ? Record<Name, string>
    : object;

// Zod types an empty object as one that allows no key, which would forbid the path's ids.
type Fields<Value> = string extends keyof Value ? object : Value;

/** What a caller sends: the path's ids and the input, in one object. */
export type Sent<E extends Endpoint> = PathIds<E['path']> & Fields<z.input<E['input']>>;
/** The same after validation. */
export type Received<E extends Endpoint> = PathIds<E['path']> & Fields<z.output<E['input']>>;
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

function bodyOf(input: [string, string | Blob][]): FormData | Record<string, unknown> {
  if (!input.some(([, value]) => value instanceof Blob)) return Object.fromEntries(input);
  const form = new FormData();
  for (const [name, value] of input) form.append(name, value);
  return form;
}

/** The HTTP request for a call. Its address is relative to the server's. */
export function requestOf(target: Endpoint, sent: object) {
  const ids = pathIdNames(target);
  const path = target.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(Reflect.get(sent, name)),
  );
  const input = Object.entries(sent).filter(([name, value]) => value !== undefined && !ids.includes(name));
  if (hasBody(target)) return { method: target.method, url: API_PREFIX + path, body: bodyOf(input) };

  const query = input.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join('&');
  return { method: target.method, url: API_PREFIX + path + (query && `?${query}`) };
}
