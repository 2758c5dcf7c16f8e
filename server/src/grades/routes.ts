import { gradesApi } from '@talaan/core/grades/api';

import { auditAs } from '../audit/log';
import { studentInReach } from '../http/reach';
import { route, type Area } from '../http/route';
import { readGradeReport } from './report';
import { readProgress, readSheet, readStudentScores } from './sheets';
import { saveScores, setLocked } from './writes';

export const gradesArea: Area = {
  routes: [
    route(gradesApi.report, async (call, { studentId }) =>
      readGradeReport(call.db, await studentInReach(call, studentId), call.yearId),
    ),

    route(gradesApi.ofStudent, async (call, { studentId }) => {
      const classes = await readStudentScores(call, studentId);
      // Tells a student with no classes from one who is out of reach.
      if (classes.length === 0) await studentInReach(call, studentId);
      return classes;
    }),

    route(gradesApi.progress, readProgress),
    route(gradesApi.sheet, (call, { classId }) => readSheet(call, classId)),
    route(gradesApi.save, (call, { classId, changes }) => saveScores(call, classId, changes)),

    route(gradesApi.lock, async (call, target) => {
      await auditAs(call.db, 'lock');
      return setLocked(call, true, target);
    }),

    route(gradesApi.unlock, async (call, { reason, ...target }) => {
      await auditAs(call.db, 'unlock', reason);
      return setLocked(call, false, target);
    }),
  ],
};
