import { accountProblems } from './accounts/problems';
import { announcementProblems } from './announcements/problems';
import { attendanceProblems } from './attendance/problems';
import { commonProblems } from './common/problems';
import { feeProblems } from './fees/problems';
import { gradeProblems } from './grades/problems';
import { guidanceProblems } from './guidance/problems';
import { healthProblems } from './health/problems';
import { importProblems } from './imports/problems';
import { libraryProblems } from './library/problems';
import { printingProblems } from './printing/problems';
import { schoolProblems } from './school/problems';
import { studentProblems } from './students/problems';

/** Every message that a form or the API gives for a refusal. */
export const problems = {
  ...accountProblems,
  ...announcementProblems,
  ...attendanceProblems,
  ...commonProblems,
  ...feeProblems,
  ...gradeProblems,
  ...importProblems,
  ...guidanceProblems,
  ...healthProblems,
  ...libraryProblems,
  ...printingProblems,
  ...schoolProblems,
  ...studentProblems,
};

export type ProblemCode = keyof typeof problems;
