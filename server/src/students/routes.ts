import { randomUUID } from 'node:crypto';

import { guardiansApi, studentsApi, type StudentFields } from '@talaan/core/students/api';

import { issuePassword } from '../accounts/passwords';
import { findAccount } from '../accounts/queries';
import { dropBareScans } from '../attendance/scans';
import { deleteRecord, findRepeat, lockRecord } from '../db/records';
import type { Db } from '../db/tables';
import { studentInReach } from '../http/reach';
import { refuseFuture } from '../http/days';
import { recordRoutes } from '../http/recordRoutes';
import { Refusal } from '../http/refusal';
import { route, type Area, type Call } from '../http/route';
import { enrollmentRoutes, enrollStudents, yearOfSection } from './enrollments';
import { findProfile, readIdentity } from './queries';
import { saveStudents } from './saveStudents';
import { searchStudents } from './search';
import { studentClassRoutes } from './studentClasses';

async function saveStudent(call: Call, id: string, fields: StudentFields) {
  refuseFuture(call, fields, 'birthDate');
  const [student] = await saveStudents(call.db, [{ ...fields, id }], call.caller);
  return student!;
}

function isEnrolledIn(db: Db, studentId: string, sectionId: string) {
  return db
    .selectFrom('enrollments')
    .select('id')
    .where((eb) => eb.and({ studentId, sectionId }))
    .executeTakeFirst();
}

export const studentsArea: Area = {
  routes: [
    route(studentsApi.search, ({ db, yearId }, search) => searchStudents(db, yearId, search)),

    route(studentsApi.identity, ({ db, yearId }, { id }) => readIdentity(db, id, yearId)),

    route(studentsApi.profile, async (call, input) => {
      // Contacts are today's, so last year's teacher doesn't reach them.
      const studentId = await studentInReach({ ...call, yearId: call.caller.activeYearId }, input.studentId);
      const [profile] = await findProfile(call.db, { studentId });
      if (!profile) throw new Refusal(404, 'notFound');
      return profile;
    }),

    route(studentsApi.create, async (call, { sectionId, enteredOn, issueAccount, ...fields }) => {
      const { db, caller, now } = call;
      const repeat = await findRepeat(db, 'students', fields);
      if (repeat && sectionId && !(await isEnrolledIn(db, repeat.id, sectionId))) {
        throw new Refusal(409, 'alreadySaved', { current: repeat });
      }
      if (repeat) return { ...repeat, issued: null };

      const student = await saveStudent(call, fields.id ?? randomUUID(), fields);
      if (sectionId) {
        const yearId = await yearOfSection(db, sectionId, enteredOn);
        await enrollStudents(db, [{ studentId: student.id, yearId, sectionId, enteredOn }]);
      }
      const account = issueAccount && (await findAccount(db, student.studentNo));
      return { ...student, issued: account ? await issuePassword(db, account.id, caller, now) : null };
    }),

    route(studentsApi.update, async (call, { id, version, ...fields }) => {
      await lockRecord(call.db, 'students', id, version);
      return saveStudent(call, id, fields);
    }),

    route(studentsApi.remove, async ({ db }, { id }) => {
      await dropBareScans(db, id);
      await deleteRecord(db, 'students', id);
    }),

    ...recordRoutes(guardiansApi, 'guardians', {
      async prepare({ db }, fields, current) {
        if (fields.isPrimary && !current?.isPrimary) {
          await lockRecord(db, 'students', fields.studentId);
          await db
            .updateTable('guardians')
            .set({ isPrimary: false })
            .where('studentId', '=', fields.studentId)
            .where('isPrimary', '=', true)
            .execute();
        }
        return fields;
      },
    }),

    ...enrollmentRoutes,
    ...studentClassRoutes,
  ],
  unique: {
    users_login_key: ['studentNo', 'loginTaken'],
    students_lrn_key: ['lrn', 'lrnTaken'],
    enrollments_year_key: ['sectionId', 'alreadyEnrolled'],
    enrollment_classes_subject_key: ['classIds', 'oneClassPerSubject'],
  },
};
