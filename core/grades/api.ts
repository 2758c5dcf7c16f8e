import * as z from 'zod';

import { endpoint, noInput } from '../api/endpoint';
import {
  failsWith,
  id,
  optional,
  reason,
  studentYearFilter,
  wholeNumber,
  yearFilter,
} from '../common/fields';
import { gradingScheme, placement, quarter } from '../school/api';
import { personName } from '../students/api';

export const score = wholeNumber(0, 10_000, 'badScore').describe('In hundredths: 8250 is 82.50');
const hundredths = z.int().nullable();

const subjectResult = z.object({
  subjectName: z.string(),
  units: z.int(),
  quarters: z.array(z.int()).describe('The quarters that the class runs'),
  scores: z.array(hundredths).describe('The locked score of each quarter of the year'),
  final: hundredths,
  remark: z.enum(['passed', 'failed', 'incomplete']),
  toPass: z
    .object({ quarter: z.int(), score: hundredths.describe('Null when no score would pass') })
    .nullable(),
});
export type SubjectResult = z.infer<typeof subjectResult>;

export const gradesGlance = gradingScheme.extend({
  gpa: hundredths,
  complete: z.boolean().describe('False while the GPA is a "GPA so far"'),
  quarterAverages: z.array(hundredths),
});

const gradeReport = gradesGlance.extend({ subjects: z.array(subjectResult) });
export type GradeReport = z.infer<typeof gradeReport>;

const gradeCell = z.object({ quarter, score: z.int(), locked: z.boolean() });
export type GradeCell = z.infer<typeof gradeCell>;

const classHeading = z.object({
  classId: id,
  subjectName: z.string(),
  teacherId: id.nullable(),
  teacherName: z.string().nullable(),
  quarters: z.array(quarter),
  yearLabel: z.string(),
  mayWrite: z.boolean(),
  ...placement.shape,
  ...gradingScheme.shape,
});

const sheetRow = personName.extend({
  studentId: id,
  studentNo: z.string(),
  lrn: z.string().nullable(),
  hasLeft: z.boolean(),
  grades: z.array(gradeCell),
});
export type SheetRow = z.infer<typeof sheetRow>;

const classSheet = classHeading.extend({ rows: z.array(sheetRow) });
export type ClassSheet = z.infer<typeof classSheet>;

const classProgress = classHeading.extend({
  progress: z.array(z.object({ quarter, expected: z.int(), entered: z.int(), locked: z.int() })),
});
export type ClassProgress = z.infer<typeof classProgress>;

export const scoreChange = z.object({
  studentId: id,
  quarter,
  score: score.nullable().describe('Null deletes the score'),
  was: optional(z.int()).describe(
    'The score that the editor saw. The save is refused if it has changed since.',
  ),
});
export type ScoreChange = z.infer<typeof scoreChange>;

const quarterOfClass = z.object({
  quarter,
  studentId: id.optional().describe('Leave out for the whole class'),
});

export const gradesApi = {
  report: endpoint('GET', '/grades', {
    summary: 'A student’s locked grades, finals and GPA',
    needs: 'grades.read',
    input: studentYearFilter,
    reply: gradeReport,
  }),
  ofStudent: endpoint('GET', '/students/:studentId/grades', {
    summary: 'A student’s scores, drafts too, in the classes that you may read',
    needs: 'grades.readDrafts',
    input: yearFilter,
    reply: z.array(classHeading.extend({ grades: z.array(gradeCell) })),
  }),
  progress: endpoint('GET', '/grades/progress', {
    summary: 'How many scores each class that you may read has entered and locked',
    needs: 'grades.readDrafts',
    input: yearFilter,
    reply: z.array(classProgress),
  }),
  sheet: endpoint('GET', '/classes/:classId/grades', {
    summary: 'A class’s sheet of scores',
    needs: 'grades.readDrafts',
    input: noInput,
    reply: classSheet,
  }),
  save: endpoint('PUT', '/classes/:classId/grades', {
    summary: 'Enter, change or delete draft scores, all or nothing',
    needs: 'grades.write',
    input: z.object({
      changes: z
        .array(scoreChange)
        .min(1)
        .max(2000)
        .refine(
          (all) => new Set(all.map((one) => one.studentId + one.quarter)).size === all.length,
          failsWith('repeated'),
        ),
    }),
    reply: classSheet,
  }),
  lock: endpoint('POST', '/classes/:classId/grades/lock', {
    summary: 'Lock a quarter’s scores, which shows them to students',
    needs: 'grades.write',
    input: quarterOfClass,
    reply: classSheet,
  }),
  unlock: endpoint('POST', '/classes/:classId/grades/unlock', {
    summary: 'Unlock a quarter’s scores, with a reason for the audit log',
    needs: 'grades.unlock',
    input: quarterOfClass.extend({ reason }),
    reply: classSheet,
  }),
};
