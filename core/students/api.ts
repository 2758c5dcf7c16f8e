import * as z from 'zod';

import { issuedLogin, login } from '../accounts/api';
import { endpoint, noInput } from '../api/endpoint';
import { recordEndpoints, saved } from '../api/records';
import {
  anyText,
  date,
  email,
  failsWith,
  id,
  optional,
  phone,
  studentYearFilter,
  text,
  yearFilter,
} from '../common/fields';
import { placement } from '../school/api';
import { isPlaceholder } from './names';

const optionalName = (maxLength: number) =>
  optional(anyText(maxLength)).overwrite((name) => (name === null || isPlaceholder(name) ? null : name));

export const sexes = ['male', 'female'] as const;

export const studentFields = z.object({
  studentNo: login,
  lrn: optional(
    z
      .string()
      .trim()
      .regex(/^\d{12}$/, failsWith('badLrn')),
  ),
  firstName: text(80),
  middleName: optionalName(80),
  lastName: text(80),
  suffix: optionalName(20),
  birthDate: optional(date),
  sex: optional(z.enum(sexes)),
  address: optional(text(300)),
  phone: optional(phone),
  email: optional(email),
});
export type StudentFields = z.infer<typeof studentFields>;
const student = saved(studentFields);
export type Student = z.infer<typeof student>;

export const personName = z.object({
  firstName: z.string(),
  middleName: z.string().nullable(),
  lastName: z.string(),
  suffix: z.string().nullable(),
});

/** What every desk may see of any student. */
export const studentIdentity = personName.extend({
  id,
  studentNo: z.string(),
  lrn: z.string().nullable(),
  placement: placement.extend({ hasLeft: z.boolean() }).nullable(),
});
export type StudentIdentity = z.infer<typeof studentIdentity>;

export const guardianFields = z.object({
  studentId: id,
  name: text(120),
  relation: text(40),
  phone: optional(phone),
  email: optional(email),
  isPrimary: z.boolean().default(false),
});
const guardian = saved(guardianFields);
export type Guardian = z.infer<typeof guardian>;

export const enrollmentStatuses = ['enrolled', 'dropped', 'transferred', 'completed'] as const;

export function hasLeft(status: (typeof enrollmentStatuses)[number]): boolean {
  return status === 'dropped' || status === 'transferred';
}

const enrollmentFields = z
  .object({
    studentId: id,
    sectionId: id,
    status: z.enum(enrollmentStatuses).default('enrolled'),
    enteredOn: optional(date).describe('Empty for a student who was there from the start of the year'),
    leftOn: optional(date).describe('The last day of a student who dropped out or transferred'),
    movedOn: optional(date).describe('The first day in this section, for a student who changed section'),
    movesOn: date.nullish().describe('With another section: the first day in it. Today by default.'),
  })
  .refine(({ status, leftOn }) => !hasLeft(status) || leftOn, failsWith('leavingDateNeeded', 'leftOn'))
  .refine(
    ({ enteredOn, leftOn }) => !enteredOn || !leftOn || leftOn >= enteredOn,
    failsWith('endsBeforeStart', 'leftOn'),
  );
const enrollment = saved(enrollmentFields).extend({ yearId: id });
export type Enrollment = z.infer<typeof enrollment>;

const profile = student.extend({
  guardians: z.array(guardian),
  enrollments: z.array(enrollment.extend({ ...placement.shape, yearLabel: z.string() })),
});
export type Profile = z.infer<typeof profile>;

export const SEARCH_PAGE_SIZE = 50;

export const studentsApi = {
  search: endpoint('GET', '/students', {
    summary: 'Find students by name, student ID or LRN',
    needs: 'students.search',
    input: yearFilter.extend({
      q: anyText(100).default(''),
      sectionId: id.optional(),
      page: z.coerce.number<number>().int().min(1).max(10_000).default(1),
    }),
    reply: z.object({ students: z.array(studentIdentity), hasMore: z.boolean() }),
  }),
  identity: endpoint('GET', '/students/:id', {
    summary: 'A student’s name, IDs and section',
    needs: 'students.search',
    input: yearFilter,
    reply: studentIdentity,
  }),
  profile: endpoint('GET', '/profile', {
    summary: 'A student’s details, guardians and enrollment history',
    needs: 'students.read',
    input: studentYearFilter,
    reply: profile,
  }),
  ...recordEndpoints('/students', { noun: 'a student', needs: 'students.write', fields: studentFields }),
  create: endpoint('POST', '/students', {
    summary: 'Add a student, with their enrollment and account',
    needs: 'students.write',
    input: studentFields.extend({
      id: id.optional(),
      sectionId: optional(id),
      enteredOn: optional(date),
      issueAccount: z.boolean().default(true),
    }),
    reply: student.extend({ issued: optional(issuedLogin) }),
  }),
};

export const guardiansApi = recordEndpoints('/guardians', {
  noun: 'a guardian',
  needs: 'students.write',
  fields: guardianFields,
});

const classChoice = z.object({ revision: z.string().max(64), classIds: z.array(id).max(60) });

export const enrollmentsApi = {
  ...recordEndpoints('/enrollments', {
    noun: 'an enrollment',
    needs: 'students.write',
    fields: enrollmentFields,
  }),
  classes: endpoint('GET', '/enrollments/:id/classes', {
    summary: 'The classes that a student takes',
    needs: 'students.write',
    input: noInput,
    reply: classChoice.extend({ studentId: id, yearId: id, sectionId: id }),
  }),
  setClasses: endpoint('PUT', '/enrollments/:id/classes', {
    summary: 'Set the classes that a student takes',
    needs: 'students.write',
    input: classChoice,
    reply: classChoice,
  }),
};
