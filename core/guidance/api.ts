import * as z from 'zod';

import { done, endpoint, noInput } from '../api/endpoint';
import { recordEndpoints, saved } from '../api/records';
import {
  clockTime,
  date,
  failsWith,
  id,
  optional,
  studentYearFilter,
  text,
  yearFilter,
} from '../common/fields';
import { studentIdentity } from '../students/api';
import { isBooked, sessionStatuses } from './rules';

const appointment = z.object({ date, time: optional(clockTime) });
const status = z.enum(sessionStatuses);

const sessionFields = appointment
  .extend({
    studentId: id,
    counselorId: optional(id),
    status,
    notes: optional(text(20_000)),
    sharedWithStudent: z.boolean().default(false),
  })
  .refine((session) => !isBooked(session.status) || session.time, failsWith('required', 'time'))
  .refine(
    (session) => !isBooked(session.status) || session.counselorId,
    failsWith('required', 'counselorId'),
  );
export type SessionFields = z.infer<typeof sessionFields>;

const heading = appointment.extend({
  id,
  status,
  counselorName: z.string().nullable(),
  message: z.string().nullable().describe('What the student wrote when asking for it'),
});
export type SessionHeading = z.infer<typeof heading>;

const needs = 'guidance.write';

export const guidanceApi = {
  sessions: endpoint('GET', '/guidance', {
    summary: 'A student’s sessions, newest first, with shared notes only',
    needs: 'guidance.read',
    input: studentYearFilter,
    reply: z.array(heading.extend({ notes: z.string().nullable() })),
  }),
  request: endpoint('POST', '/guidance/requests', {
    summary: 'Ask for an appointment',
    needs: 'guidance.request',
    input: appointment.extend({ id: id.optional(), message: optional(text(1000)) }),
    reply: done,
  }),
  withdraw: endpoint('POST', '/guidance/requests/:id/withdraw', {
    summary: 'Withdraw a request that is still waiting',
    needs: 'guidance.request',
    input: noInput,
    reply: done,
  }),
  ofStudent: endpoint('GET', '/students/:studentId/guidance', {
    summary: 'A student’s sessions, newest first, and which have notes',
    needs,
    input: yearFilter,
    reply: z.array(heading.extend({ hasNotes: z.boolean(), sharedWithStudent: z.boolean() })),
  }),
  agenda: endpoint('GET', '/guidance/agenda', {
    summary: 'The school’s waiting requests and scheduled sessions, earliest first',
    needs,
    input: noInput,
    reply: z.array(heading.extend({ counselorId: id.nullable(), student: studentIdentity })),
  }),
  waiting: endpoint('GET', '/guidance/waiting', {
    summary: 'How many requests are waiting, and how many of your sessions are today or past and still open',
    needs,
    input: noInput,
    reply: z.object({ requests: z.int(), today: z.int(), unclosed: z.int() }),
  }),
  counselors: endpoint('GET', '/guidance/counselors', {
    summary: 'List the active counselors’ names',
    needs,
    input: noInput,
    reply: z.array(z.object({ id, name: z.string() })),
  }),
};

export const guidanceSessionsApi = {
  ...recordEndpoints('/guidance/sessions', { noun: 'a guidance session', needs, fields: sessionFields }),
  read: endpoint('GET', '/guidance/sessions/:id', {
    summary: 'One session, with its notes',
    needs,
    input: noInput,
    reply: heading.extend(saved(sessionFields).shape),
  }),
};
