import * as z from 'zod';

import { done, endpoint, noInput } from '../api/endpoint';
import { recordEndpoints, saved } from '../api/records';
import { isTimeZone } from '../common/dates';
import {
  clockTime,
  date,
  failsWith,
  id,
  optional,
  text,
  version,
  wholeNumber,
  yearFilter,
} from '../common/fields';
import { gradeLevels } from './levels';

export const gradeLevel = z.enum(gradeLevels);
export const placement = z.object({ gradeLevel, sectionName: z.string() });
export type Placement = z.infer<typeof placement>;

export const quarter = z.int().min(1).max(4);
const units = wholeNumber(1, 2000, 'badUnits').describe('In hundredths: 300 is 3 units');

export const schoolName = text(120);
const settingsFields = z.object({
  name: schoolName,
  timeZone: text(60).refine(isTimeZone, failsWith('badTimeZone')),
  startTime: clockTime,
});
export const schoolSettings = saved(settingsFields).extend({ code: z.string(), timeZone: z.string() });
export type SchoolSettings = z.infer<typeof schoolSettings>;

export const schoolApi = {
  update: endpoint('PUT', '/school', {
    summary: 'Change the school’s settings',
    needs: 'settings.write',
    input: settingsFields.extend({ version }),
    reply: schoolSettings,
  }),
  teachers: endpoint('GET', '/teachers', {
    summary: 'List the teachers’ names',
    needs: 'school.read',
    input: noInput,
    reply: z.array(z.object({ id, name: z.string(), active: z.boolean() })),
  }),
};

export const gradingScheme = z.object({
  quarterCount: z.literal([4, 3]).default(4).describe('4 quarters or 3 terms'),
  finalDecimals: z.literal([2, 0]).default(2).describe('Decimals of finals and the GPA'),
});
export type GradingScheme = z.infer<typeof gradingScheme>;

const yearFields = z
  .object({ label: text(30), startsOn: date, endsOn: date, ...gradingScheme.shape })
  .refine((year) => year.endsOn >= year.startsOn, failsWith('endsBeforeStart', 'endsOn'));
export const schoolYear = saved(yearFields).extend({ active: z.boolean() });
export type SchoolYear = z.infer<typeof schoolYear>;

export const yearsApi = {
  list: endpoint('GET', '/years', {
    summary: 'List school years, newest first',
    needs: 'years.read',
    input: noInput,
    reply: z.array(schoolYear),
  }),
  ...recordEndpoints('/years', { noun: 'a school year', needs: 'school.write', fields: yearFields }),
  activate: endpoint('POST', '/years/:id/activate', {
    summary: 'Make a school year the active one',
    needs: 'school.write',
    input: noInput,
    reply: done,
  }),
};

const subjectFields = z.object({ code: text(20), name: text(120), units: units.default(100) });
const subject = saved(subjectFields);
export type Subject = z.infer<typeof subject>;

export const subjectsApi = {
  list: endpoint('GET', '/subjects', {
    summary: 'List subjects',
    needs: 'school.read',
    input: noInput,
    reply: z.array(subject),
  }),
  ...recordEndpoints('/subjects', { noun: 'a subject', needs: 'school.write', fields: subjectFields }),
};

export const sectionName = text(60);
const sectionFields = z.object({
  yearId: id,
  gradeLevel,
  name: sectionName,
  adviserId: optional(id),
  startTime: optional(clockTime).describe('For a shift that starts at another time than the school'),
});
const section = saved(sectionFields);
export type Section = z.infer<typeof section>;

export const sectionsApi = {
  list: endpoint('GET', '/sections', {
    summary: 'List a year’s sections',
    needs: 'school.read',
    input: yearFilter,
    reply: z.array(
      section.extend({
        adviserName: z.string().nullable(),
        studentCount: z.int(),
        classCount: z.int(),
        own: z.boolean().describe('The caller advises it, or teaches in it'),
      }),
    ),
  }),
  ...recordEndpoints('/sections', { noun: 'a section', needs: 'school.write', fields: sectionFields }),
};

export const classFields = z.object({
  subjectId: id,
  teacherId: optional(id),
  units: units.optional().describe('In hundredths. A new class takes the subject’s by default.'),
  quarters: z
    .array(quarter)
    .min(1)
    .max(4)
    .overwrite((chosen) => [...new Set(chosen)].sort())
    .optional()
    .describe('A new class runs all year by default'),
});
const schoolClass = saved(classFields.required()).extend({ sectionId: id });
export type SchoolClass = z.infer<typeof schoolClass>;

const sectionClasses = z.object({
  revision: z
    .string()
    .max(64)
    .describe('Stands for this state of the list. A save names the one it was made from.'),
  classes: z.array(schoolClass),
});

export const classesApi = {
  list: endpoint('GET', '/classes', {
    summary: 'List a year’s classes',
    needs: 'school.read',
    input: yearFilter,
    reply: z.array(schoolClass.extend({ ...placement.shape, subjectName: z.string() })),
  }),
  ofSection: endpoint('GET', '/sections/:sectionId/classes', {
    summary: 'A section’s subjects and teachers',
    needs: 'school.read',
    input: noInput,
    reply: sectionClasses.extend({ ...placement.shape, ...gradingScheme.shape }),
  }),
  setForSection: endpoint('PUT', '/sections/:sectionId/classes', {
    summary: 'Set a section’s subjects and teachers, all or nothing',
    needs: 'school.write',
    input: sectionClasses.extend({
      classes: z
        .array(classFields)
        .max(60)
        .refine((all) => new Set(all.map((one) => one.subjectId)).size === all.length, failsWith('repeated')),
    }),
    reply: sectionClasses,
  }),
};
