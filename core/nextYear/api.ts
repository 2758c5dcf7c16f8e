import * as z from 'zod';

import { endpoint, noInput } from '../api/endpoint';
import { failsWith, id } from '../common/fields';
import { placement } from '../school/api';

const MOST_SECTIONS = 1000;
const MOST_STUDENTS = 20_000;

const nextSection = placement.extend({
  id: id.describe('Of the section to copy, where next year’s doesn’t exist yet'),
  exists: z.boolean(),
  studentCount: z.int(),
});
export type NextSection = z.infer<typeof nextSection>;

const candidate = z.object({
  studentId: id,
  studentNo: z.string(),
  name: z.string(),
  sectionId: id,
  failedCount: z.int().describe('Subjects with a failing final. The parts of MAPEH count as one.'),
  incomplete: z.boolean().describe('Some subject has no final yet'),
  completed: z.boolean().describe('An earlier run has closed their year'),
  placedIn: id.nullable().describe('Next year’s section, if they are already enrolled in one'),
});
export type Candidate = z.infer<typeof candidate>;

const yearEnd = z.object({
  nextYear: z.object({ id, label: z.string(), rolledOver: z.boolean() }).nullable(),
  sections: z.array(placement.extend({ id })),
  nextSections: z.array(nextSection),
  unitsDiffer: z.boolean().describe('Some class has other units than its subject now has'),
  students: z.array(candidate).describe('Without those who dropped out or transferred'),
});
export type YearEnd = z.infer<typeof yearEnd>;

const studentIds = z.array(id).max(MOST_STUDENTS);

const decisions = z
  .object({
    nextYearId: id,
    copies: z.array(id).max(MOST_SECTIONS).describe('The sections to copy, with their classes'),
    useSubjectUnits: z.boolean().default(false).describe('Otherwise a copied class keeps its units'),
    moves: z.array(z.object({ sectionId: nextSection.shape.id, studentIds })).max(MOST_SECTIONS),
    completers: studentIds.describe('Students who finish the year and don’t return'),
  })
  .refine(
    ({ moves, completers }) => {
      const named = [...completers, ...moves.flatMap((move) => move.studentIds)];
      return new Set(named).size === named.length;
    },
    failsWith('repeated', 'moves'),
  );
export type Decisions = z.infer<typeof decisions>;

export const nextYearApi = {
  read: endpoint('GET', '/years/:yearId/next', {
    summary: 'A year’s sections and students as they stand for the year after it',
    needs: 'school.write',
    input: noInput,
    reply: yearEnd,
  }),
  confirm: endpoint('POST', '/years/:yearId/next', {
    summary: 'Copy sections and enroll students in the next year, all or nothing. Gives what was added.',
    needs: 'school.write',
    input: decisions,
    reply: z.object({ sections: z.int(), classes: z.int(), enrollments: z.int() }),
  }),
};
