import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, text, yearFilter } from '../common/fields';
import { gradeLevel } from '../school/api';
import { studentIdentity } from '../students/api';
import { adjustmentFields, charge } from './records';

const needs = 'fees.write';

/** With neither a level nor a section, the whole school. */
export const audience = z.object({ yearId: id, gradeLevel: gradeLevel.nullish(), sectionId: id.nullish() });
export type Audience = z.infer<typeof audience>;

export const grant = adjustmentFields.pick({ kind: true, label: true, amount: true }).extend({
  invoiceDescription: text(120).nullish().describe('Ties it to each student’s invoice with this description'),
});

const candidate = studentIdentity.extend({
  skipped: z.enum(['hasIt', 'noInvoice']).nullable().describe('Why the student would be left out'),
});
export type Candidate = z.infer<typeof candidate>;

const chosen = { yearId: id, studentIds: z.array(id).min(1).max(20_000) };
const outcome = z.object({ added: z.int(), skipped: z.int() });
export type BulkOutcome = z.infer<typeof outcome>;

export const bulkFeesApi = {
  previewBilling: endpoint('GET', '/invoices/bulk', {
    summary: 'Preview the billing of a section, a grade level or the school',
    needs,
    input: audience.extend({ description: charge.shape.description }),
    reply: z.array(candidate),
  }),
  bill: endpoint('POST', '/invoices/bulk', {
    summary: 'Bill many students, except those who have an invoice with this description in the year',
    needs,
    input: charge.safeExtend(chosen),
    reply: outcome,
  }),
  descriptions: endpoint('GET', '/invoices/descriptions', {
    summary: 'The descriptions of a year’s invoices',
    needs,
    input: yearFilter,
    reply: z.array(z.string()),
  }),
  previewGrant: endpoint('GET', '/adjustments/bulk', {
    summary: 'Preview a subsidy or discount for a section, a grade level or the school',
    needs,
    input: audience.extend(grant.pick({ label: true, invoiceDescription: true }).shape),
    reply: z.array(candidate),
  }),
  grant: endpoint('POST', '/adjustments/bulk', {
    summary:
      'Give many students a subsidy or discount, except those who have one with this label in the year',
    needs,
    input: grant.extend(chosen),
    reply: outcome,
  }),
};
