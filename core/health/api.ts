import * as z from 'zod';

import { done, endpoint, noInput } from '../api/endpoint';
import { recordEndpoints, saved } from '../api/records';
import {
  date,
  failsWith,
  id,
  optional,
  studentYearFilter,
  text,
  wholeNumber,
  yearFilter,
} from '../common/fields';
import { placement } from '../school/api';
import { personName, sexes } from '../students/api';
import { adultCategories, ageCategories, bmiValue, type Measure } from './bmi';

export const bloodTypes = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-', 'unknown'] as const;
export const givenStatuses = ['complete', 'partial'] as const;
export const doseStatuses = [...givenStatuses, 'due'] as const;

const measureShape = {
  height: optional(wholeNumber(5000, 25_000, 'badHeight')).describe('In hundredths: 16000 is 160 cm'),
  weight: optional(wholeNumber(500, 30_000, 'badWeight')).describe('In hundredths: 6400 is 64 kg'),
};

/** Catches a height and a weight that were swapped. */
function isPossibleBuild(measure: Measure): boolean {
  const bmi = bmiValue(measure);
  return bmi === null || (bmi >= 70 && bmi <= 900);
}
// A value with a message of its own gets no second one at its neighbour.
const badBuild = {
  ...failsWith('badBuild', 'weight'),
  when: ({ issues }: z.core.ParsePayload) => issues.length === 0,
};

const observationShape = {
  ...measureShape,
  temperature: optional(wholeNumber(3000, 4500, 'badTemperature')).describe('In hundredths: 3650 is 36.5 °C'),
  pulse: optional(wholeNumber(30, 250, 'badPulse')),
  bpSystolic: optional(wholeNumber(50, 260, 'badSystolic')),
  bpDiastolic: optional(wholeNumber(20, 160, 'badDiastolic')),
  findings: optional(text(5000)),
};
type Observation = keyof typeof observationShape;
export const observations = Object.keys(observationShape) as Observation[];
export const recordsAnything = (visit: Record<Observation, unknown>) =>
  observations.some((name) => visit[name] !== null);

const visitFields = z
  .object({ studentId: id, date, ...observationShape })
  .refine(isPossibleBuild, badBuild)
  .refine(
    ({ bpSystolic, bpDiastolic }) => bpSystolic || !bpDiastolic,
    failsWith('halfAPressure', 'bpSystolic'),
  )
  .refine(
    ({ bpSystolic, bpDiastolic }) => bpDiastolic || !bpSystolic,
    failsWith('halfAPressure', 'bpDiastolic'),
  )
  .refine(
    ({ bpSystolic, bpDiastolic }) => !bpSystolic || !bpDiastolic || bpDiastolic < bpSystolic,
    failsWith('pressureReversed', 'bpDiastolic'),
  )
  .refine(recordsAnything, failsWith('emptyVisit', 'findings'));
export type VisitFields = z.infer<typeof visitFields>;

const bmi = z.object({
  value: z.int().describe('In tenths: 250 is 25.0'),
  category: z.enum(adultCategories).describe('On the adult scale'),
  forAge: z
    .enum(ageCategories)
    .nullable()
    .describe('From age 5 until 19, where birth date and sex are on file'),
  isAdult: z.boolean(),
});
export type Bmi = z.infer<typeof bmi>;

const visit = saved(visitFields).extend({ bmi: bmi.nullable() });
export type Visit = z.infer<typeof visit>;

const profileFields = z.object({ studentId: id, bloodType: z.enum(bloodTypes) });
export type HealthProfileFields = z.infer<typeof profileFields>;

const dose = z.object({
  vaccine: text(80),
  dose: wholeNumber(1, 20, 'badDose'),
  date: optional(date).describe('When it was given, or when it is due'),
  status: z.enum(doseStatuses),
});
export type Dose = z.infer<typeof dose>;
const immunizationFields = dose.extend({ studentId: id });

const storedMeasure = z.object(measureShape);
export const possibleMeasure = storedMeasure.refine(isPossibleBuild, badBuild);

const healthRecord = z.object({
  profile: saved(profileFields).nullable(),
  immunizations: z.array(saved(immunizationFields)),
  visits: z.array(visit).describe('The year’s, newest first'),
  growth: z
    .array(storedMeasure.extend({ date }))
    .describe('The last measures up to the year’s newest, oldest first'),
});
export type HealthRecord = z.infer<typeof healthRecord>;

const pupil = personName.extend({
  studentId: id,
  studentNo: z.string(),
  lrn: z.string().nullable(),
  birthDate: z.string().nullable(),
  sex: z.enum(sexes).nullable(),
});

const sectionMember = pupil.extend({
  bmi: bmi.nullable().describe('The latest of the section’s year'),
  doses: z.array(dose),
});
export type SectionMember = z.infer<typeof sectionMember>;

const revision = z
  .string()
  .max(64)
  .describe('Stands for this state of the sheet. A save names the one it was made from.');
const measureSheet = placement.extend({
  revision,
  students: z.array(pupil),
  measures: z.record(z.string(), storedMeasure).describe('By the student’s id'),
});
export type MeasureSheet = z.infer<typeof measureSheet>;

const roundFields = dose.extend({ date, status: z.enum(givenStatuses) });
const round = text(200).describe('The vaccine in lower case, the dose and the date: "td 1 2026-10-05"');

const needs = 'health.write';

export const healthApi = {
  record: endpoint('GET', '/health', {
    summary: 'A student’s clinic visits, BMI, blood type and immunizations',
    needs: 'health.read',
    input: studentYearFilter,
    reply: healthRecord,
  }),
  sections: endpoint('GET', '/health/sections', {
    summary: 'How many of each section are measured, and how many are due for a vaccine',
    needs,
    input: yearFilter,
    reply: z.array(placement.extend({ id, students: z.int(), measured: z.int(), due: z.int() })),
  }),
  section: endpoint('GET', '/sections/:sectionId/health', {
    summary: 'The latest BMI and the vaccines of each student of a section',
    needs,
    input: noInput,
    reply: placement.extend({ students: z.array(sectionMember) }),
  }),
  measures: endpoint('GET', '/sections/:sectionId/measures', {
    summary: 'A section’s heights and weights of one day',
    needs,
    input: z.object({ date }),
    reply: measureSheet,
  }),
  saveMeasures: endpoint('PUT', '/sections/:sectionId/measures', {
    summary: 'Set a section’s heights and weights of one day, all or nothing',
    needs,
    input: z.object({
      date,
      revision,
      measures: z.record(id, possibleMeasure),
    }),
    reply: measureSheet,
  }),
  vaccinate: endpoint('POST', '/sections/:sectionId/immunizations', {
    summary: 'Record one dose of a vaccine for a section, all or nothing',
    needs,
    input: roundFields.extend({
      givenTo: z.array(id).min(1).max(2000),
      restAreDue: z.boolean().default(false).describe('Lists the dose as due for those who don’t have it'),
    }),
    reply: done,
  }),
  correctRound: endpoint('PUT', '/sections/:sectionId/immunizations', {
    summary: 'Correct a dose for all in a section who were given it on one day',
    needs,
    input: roundFields.extend({ round }),
    reply: done,
  }),
  removeRound: endpoint('DELETE', '/sections/:sectionId/immunizations', {
    summary: 'Take back a dose from all in a section who were given it on one day',
    needs,
    input: z.object({ round }),
    reply: done,
  }),
};

export const visitsApi = recordEndpoints('/health/visits', {
  noun: 'a clinic visit',
  needs,
  fields: visitFields,
});
export const healthProfilesApi = recordEndpoints('/health/profiles', {
  noun: 'a blood type',
  needs,
  fields: profileFields,
});
export const immunizationsApi = recordEndpoints('/health/immunizations', {
  noun: 'an immunization',
  needs,
  fields: immunizationFields,
});
