import * as z from 'zod';

import { issuedLogin, login } from '../accounts/api';
import type { Permission } from '../accounts/permissions';
import { done, endpoint, noInput } from '../api/endpoint';
import { fileEndpoint } from '../api/files';
import { id, text, yearFilter } from '../common/fields';
import { placement } from '../school/api';
import { PASSWORDS_AT_ONCE, SLIPS_PER_FILE } from './limits';

export const dateOrders = ['monthFirst', 'dayFirst'] as const;
export type DateOrder = (typeof dateOrders)[number];
export const nameEndings = ['middleName', 'givenName'] as const;

const answers = z.object({
  dateOrder: z.enum(dateOrders).optional().describe('How to read 3/4/2011, if the file doesn’t settle it'),
  nameEnding: z.enum(nameEndings).optional().describe('What RAMOS is in “ABAD, PAOLO RAMOS”'),
});
export type Answers = z.infer<typeof answers>;

const question = z.object({
  name: answers.keyof(),
  example: z.string(),
  choices: z.array(z.object({ value: z.enum([...dateOrders, ...nameEndings]), reading: z.string() })),
});
export type Question = z.infer<typeof question>;

const badCell = z.object({
  sheet: z.string().nullable(),
  row: z.int(),
  column: z.string().nullable(),
  heading: z.string().nullable(),
  message: z.string(),
});
export type BadCell = z.infer<typeof badCell>;

export const outcomes = ['new', 'changed', 'unchanged'] as const;

const change = z.object({ label: z.string(), from: z.string().nullable(), to: z.string() });
export type Change = z.infer<typeof change>;

const previewRow = z.object({
  outcome: z.enum(outcomes),
  name: z.string(),
  detail: z.string(),
  changes: z.array(change),
});
export type PreviewRow = z.infer<typeof previewRow>;

const preview = z.object({
  revision: z.string().describe('Stands for this preview. The confirmation names it.'),
  rows: z.array(previewRow),
  badCells: z.array(badCell),
  questions: z.array(question),
  ignoredColumns: z.array(z.string()),
  notes: z.array(z.string()),
});
export type Preview = z.infer<typeof preview>;

const upload = yearFilter.extend({ ...answers.shape, file: z.file() });

/** The file is sent again to confirm, so the server keeps nothing of one that is only previewed. */
function importEndpoints<Path extends string>(path: Path, noun: string, needs: Permission) {
  return {
    preview: endpoint('POST', `${path}/preview`, {
      summary: `What a file of ${noun} would change`,
      needs,
      input: upload,
      reply: preview,
      upload: true,
    }),
    confirm: endpoint('POST', path, {
      summary: `Import a file of ${noun} as previewed, all or nothing`,
      needs,
      input: upload.extend({ revision: text(64) }),
      reply: done,
      upload: true,
    }),
    template: fileEndpoint('GET', `${path}/template.xlsx`, {
      summary: `An empty file of ${noun}`,
      needs,
      input: noInput,
      file: 'xlsx',
    }),
  };
}

export const importsApi = {
  students: importEndpoints('/imports/students', 'students', 'students.write'),
  staff: importEndpoints('/imports/staff', 'staff accounts', 'accounts.write'),
  balances: importEndpoints('/imports/balances', 'opening balances', 'fees.write'),
};
export type ImportKind = keyof typeof importsApi;

export const importProgress = endpoint('GET', '/imports/progress', {
  summary: 'How much of your own running import is saved',
  needs: 'school.read',
  input: noInput,
  reply: z.object({ savedRows: z.int() }),
});

const waitingGroup = z.object({
  key: z.string().describe('A section’s id, `unplaced` or `staff`'),
  placement: placement.nullable(),
  withoutPassword: z.array(z.string()).describe('Accounts that have no password, or one that lapsed'),
  withUnusedPassword: z.array(z.string()),
});
export type WaitingGroup = z.infer<typeof waitingGroup>;

const slip = z.object({ name: text(300), login, password: text(40), group: text(100) });
export type Slip = z.infer<typeof slip>;

export const slipsApi = {
  waiting: endpoint('GET', '/slips/waiting', {
    summary: 'The accounts that nobody has signed in to, by section',
    needs: 'studentAccounts.write',
    input: yearFilter,
    reply: z.array(waitingGroup),
  }),
  issue: endpoint('POST', '/slips/passwords', {
    summary: 'Issue passwords for these accounts, leaving out any that is in use',
    needs: 'studentAccounts.write',
    input: z.object({ accountIds: z.array(id).min(1).max(PASSWORDS_AT_ONCE) }),
    reply: z.array(issuedLogin),
  }),
  print: fileEndpoint('POST', '/slips.pdf', {
    summary: 'Lay out sign-in slips. Nothing of them is stored.',
    needs: 'studentAccounts.write',
    input: z.object({ address: text(200), slips: z.array(slip).min(1).max(SLIPS_PER_FILE) }),
    file: 'pdf',
  }),
};
