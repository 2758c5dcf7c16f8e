import { bulkFeesApi, type Audience, type BulkOutcome, type Candidate } from '@talaan/core/fees/bulk';
import { sql } from 'kysely';

import { insertMany } from '../db/bulk';
import type { Db } from '../db/tables';
import { route } from '../http/route';
import { selectIdentities } from '../students/queries';
import { issueInvoices } from './invoices';
import { holdBooks } from './ledgers';

type WhySkipped = (studentId: string) => Candidate['skipped'];

/** Each student's record with this name in the year. Letter case and spacing don't make another name. */
async function namedRecords(db: Db, table: 'invoices' | 'adjustments', yearId: string, name: string) {
  const plain = (text: string) => text.toLowerCase().replace(/\s/g, '');
  const { rows } = await sql<{ name: string; holders: [studentId: string, id: string][] }>`
    select ${sql.ref(table === 'invoices' ? 'description' : 'label')} as name,
      json_agg(json_build_array(student_id, id) order by amount, id) as holders
    from ${sql.table(table)} where year_id = ${yearId} group by 1`.execute(db);
  return new Map(rows.flatMap((row) => (plain(row.name) === plain(name) ? row.holders : [])));
}

async function planBilling(db: Db, yearId: string, description: string): Promise<WhySkipped> {
  const billed = await namedRecords(db, 'invoices', yearId, description);
  return (studentId) => (billed.has(studentId) ? 'hasIt' : null);
}

async function planGrant(db: Db, yearId: string, label: string, invoiceDescription?: string | null) {
  const granted = await namedRecords(db, 'adjustments', yearId, label);
  const invoices = invoiceDescription ? await namedRecords(db, 'invoices', yearId, invoiceDescription) : null;
  const whySkipped: WhySkipped = (studentId) => {
    if (granted.has(studentId)) return 'hasIt';
    return invoices && !invoices.has(studentId) ? 'noInvoice' : null;
  };
  return { whySkipped, invoices };
}

/** Leaves out those who dropped out or transferred. */
async function readCandidates(db: Db, { yearId, gradeLevel, sectionId }: Audience, whySkipped: WhySkipped) {
  let enrolled = db
    .selectFrom('enrollments')
    .innerJoin('sections', 'sections.id', 'enrollments.sectionId')
    .select('studentId')
    .where('enrollments.yearId', '=', yearId)
    .where('status', 'in', ['enrolled', 'completed']);
  if (gradeLevel) enrolled = enrolled.where('gradeLevel', '=', gradeLevel);
  if (sectionId) enrolled = enrolled.where('sectionId', '=', sectionId);
  const students = await selectIdentities(db, yearId)
    .where('id', 'in', enrolled)
    .orderBy('searchText')
    .execute();
  return students.map((student) => ({ ...student, skipped: whySkipped(student.id) }));
}

async function addForEach(
  studentIds: string[],
  whySkipped: WhySkipped,
  add: (studentIds: string[]) => Promise<unknown>,
): Promise<BulkOutcome> {
  const named = [...new Set(studentIds)];
  const fresh = named.filter((studentId) => !whySkipped(studentId));
  await add(fresh);
  return { added: fresh.length, skipped: named.length - fresh.length };
}

export const bulkRoutes = [
  route(bulkFeesApi.previewBilling, async ({ db }, { description, ...audience }) =>
    readCandidates(db, audience, await planBilling(db, audience.yearId, description)),
  ),

  route(bulkFeesApi.bill, async ({ db, today }, { studentIds, ...invoice }) => {
    await holdBooks(db);
    const invoiceFor = (studentId: string) => ({ ...invoice, studentId, issuedOn: today });
    return addForEach(studentIds, await planBilling(db, invoice.yearId, invoice.description), (fresh) =>
      issueInvoices(db, fresh.map(invoiceFor)),
    );
  }),

  route(bulkFeesApi.descriptions, async ({ db, yearId }) => {
    const query = db.selectFrom('invoices').select('description').distinct().where('yearId', '=', yearId);
    return (await query.orderBy('description').execute()).map(({ description }) => description);
  }),

  route(bulkFeesApi.previewGrant, async ({ db }, { label, invoiceDescription, ...audience }) => {
    const { whySkipped } = await planGrant(db, audience.yearId, label, invoiceDescription);
    return readCandidates(db, audience, whySkipped);
  }),

  route(bulkFeesApi.grant, async ({ db }, { studentIds, invoiceDescription, ...grant }) => {
    await holdBooks(db);
    const { whySkipped, invoices } = await planGrant(db, grant.yearId, grant.label, invoiceDescription);
    const grantFor = (studentId: string) => ({
      ...grant,
      studentId,
      invoiceId: invoices?.get(studentId) ?? null,
    });
    return addForEach(studentIds, whySkipped, (fresh) =>
      insertMany(db, 'adjustments', fresh.map(grantFor)).execute(),
    );
  }),
];
