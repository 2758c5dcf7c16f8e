import { randomBytes } from 'node:crypto';

import { accountsApi } from '@talaan/core/accounts/api';
import { wallClock } from '@talaan/core/common/dates';
import { gradesApi } from '@talaan/core/grades/api';
import { classesApi, sectionsApi, subjectsApi, yearsApi } from '@talaan/core/school/api';
import { studentsApi } from '@talaan/core/students/api';

import { signedInClient } from '../../../dev/server/apiClient';
import { createSchool } from '../../src/school/operator';

/** A school as the operator leaves it: one admin and nothing else. */
export async function emptySchool({ database, origin, now }) {
  const code = `S${randomBytes(4).toString('hex').toUpperCase()}`;
  const created = await createSchool(database, { code, name: 'Mabini Academy', admin: 'admin' }, now);
  const signIn = ({ login, password }, options) =>
    signedInClient(origin, { schoolCode: code, login, password, ...options });
  const admin = await signIn(created);
  let studentCount = 0;

  return {
    id: created.schoolId,
    code,
    admin,
    signIn,
    /** Gives the new account's signed-in client. */
    async addStaff(login, roles, fields) {
      return signIn(
        (await admin.call(accountsApi.create, { name: `The ${login}`, login, roles, ...fields })).issued,
      );
    },
    /** Gives the student's record, which is also their signed-in client unless `issueAccount` is false. */
    async addStudent(firstName, lastName, fields) {
      const studentNo = `2026-${String(++studentCount).padStart(4, '0')}`;
      const { issued, ...student } = await admin.call(studentsApi.create, {
        studentNo,
        firstName,
        lastName,
        ...fields,
      });
      return { ...student, ...(issued && (await signIn(issued))) };
    },
  };
}

/**
 * A school with every role signed in, last year, and an active year that starts on 1 June.
 * `teacher` teaches Mathematics (3 units) and Music (1 unit) to Grade 10 Narra, which `adviser` advises.
 * `student` and `classmate` are in Narra, `outsider` is in Grade 9 Molave, and `idleTeacher` has no class.
 */
export async function workingSchool(talaan) {
  const school = await emptySchool(talaan);
  const { admin, addStaff, addStudent } = school;
  const teachers = ['teacher', 'adviser', 'idleTeacher'];
  const logins = [...teachers, 'registrar', 'cashier', 'nurse', 'librarian', 'counselor', 'gate'];
  const staff = Object.fromEntries(
    await Promise.all(
      logins.map(async (login) => [
        login,
        await addStaff(login, [teachers.includes(login) ? 'teacher' : login]),
      ]),
    ),
  );

  const today = wallClock(talaan.now, 'Asia/Manila').date;
  const start = Number(today.slice(0, 4)) - (today.slice(5) < '06-01' ? 1 : 0);
  const addYear = (from) =>
    admin.call(yearsApi.create, {
      label: `${from}-${from + 1}`,
      startsOn: `${from}-06-01`,
      endsOn: `${from + 1}-05-31`,
    });
  const year = await addYear(start);
  const [lastYear, narra, molave, math, music] = await Promise.all([
    addYear(start - 1),
    admin.call(sectionsApi.create, {
      yearId: year.id,
      gradeLevel: 'Grade 10',
      name: 'Narra',
      adviserId: staff.adviser.user.id,
    }),
    admin.call(sectionsApi.create, { yearId: year.id, gradeLevel: 'Grade 9', name: 'Molave' }),
    admin.call(subjectsApi.create, { code: 'MATH', name: 'Mathematics', units: 300 }),
    admin.call(subjectsApi.create, { code: 'MUS', name: 'Music' }),
  ]);

  async function setClasses(section, subjects, teacher) {
    const { revision } = await admin.call(classesApi.ofSection, { sectionId: section.id });
    const wanted = subjects.map(({ id }) => ({ subjectId: id, teacherId: teacher?.user.id }));
    const { classes } = await admin.call(classesApi.setForSection, {
      sectionId: section.id,
      revision,
      classes: wanted,
    });
    return subjects.map(({ id }) => classes.find(({ subjectId }) => subjectId === id));
  }
  const [mathClass, musicClass] = await setClasses(narra, [math, music], staff.teacher);

  const [student, classmate, outsider] = await Promise.all([
    addStudent('Niña', 'Dela Cruz', {
      sectionId: narra.id,
      sex: 'female',
      birthDate: '2011-03-04',
      email: 'nina@example.com',
    }),
    addStudent('Paolo', 'Abad', { sectionId: narra.id, sex: 'male' }),
    addStudent('Rey', 'Ocampo', { sectionId: molave.id, sex: 'male' }),
  ]);

  /** Enters scores such as `[80, 84.5]` from Q1 on. */
  async function enterScores({ id: classId }, { id: studentId }, scores, { lock = true } = {}) {
    const changes = scores.map((score, index) => ({
      studentId,
      quarter: index + 1,
      score: Math.round(score * 100),
    }));
    await staff.registrar.call(gradesApi.save, { classId, changes });
    for (const { quarter } of lock ? changes : [])
      await staff.registrar.call(gradesApi.lock, { classId, studentId, quarter });
  }

  const records = { today, year, lastYear, narra, molave, math, music, mathClass, musicClass };
  return { ...school, ...staff, ...records, student, classmate, outsider, setClasses, enterScores };
}
