import * as z from 'zod';

import type { Permission } from '../accounts/permissions';
import { id, version } from '../common/fields';
import { done, endpoint, noInput } from './endpoint';

export interface Saved {
  id: string;
  /** Rises with every change. A save names the version that it was made from. */
  version: number;
}

/** Adds fields and keeps the schema's own checks. Unlike `extend`, it stays typed inside generic code. */
function withFields<Shape extends z.ZodRawShape, Added extends z.ZodRawShape>(
  fields: z.ZodObject<Shape>,
  added: Added,
) {
  return (fields as z.ZodObject).safeExtend(added as z.ZodRawShape) as unknown as z.ZodObject<Shape & Added>;
}

export function saved<Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) {
  return z.object({ ...fields.shape, id, version } as Shape & { id: typeof id; version: typeof version });
}

/** Create, change and delete for one type of record. A create may bring its own id, so a repeat makes one row. */
export function recordEndpoints<Path extends string, Shape extends z.ZodRawShape>(
  path: Path,
  { noun, needs, fields }: { noun: string; needs: Permission; fields: z.ZodObject<Shape> },
) {
  const reply = saved(fields);
  return {
    create: endpoint('POST', path, {
      summary: `Add ${noun}`,
      needs,
      input: withFields(fields, { id: id.optional() }),
      reply,
    }),
    update: endpoint('PUT', `${path}/:id`, {
      summary: `Change ${noun}`,
      needs,
      input: withFields(fields, { version }),
      reply,
    }),
    remove: endpoint('DELETE', `${path}/:id`, {
      summary: `Delete ${noun}`,
      needs,
      input: noInput,
      reply: done,
    }),
  };
}
