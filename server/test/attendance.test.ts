import { attendanceApi, noClassDaysApi } from '@talaan/core/attendance/api';
import { markIn, rollStateOf, timesOf } from '@talaan/core/attendance/marks';
import { summaryOf, unpack } from '@talaan/core/attendance/rules';
import { auditApi } from '@talaan/core/audit/api';
import { dashboardApi } from '@talaan/core/dashboard/api';
import { sectionsApi, yearsApi } from '@talaan/core/school/api';
import { enrollmentsApi, studentsApi } from '@talaan/core/students/api';
import { beforeEach, describe, expect, test } from 'vitest';

import { readAttendanceOfStudents, readSectionMonth } from '../src/attendance/readers';
import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school, teacher, adviser, registrar, student, classmate, today, sectionId;
beforeEach(async () => {
  school = await workingSchool(talaan);
  ({ teacher, adviser, registrar, student, classmate, today } = school);
  sectionId = school.narra.id;
});

const november = (day) => `2026-11-${String(day).padStart(2, '0')}`;
const attendanceOf = async (who, sent) => unpack(await who.call(attendanceApi.ofStudent, sent));
const mark = (fields, who = registrar) =>
  who.send(attendanceApi.mark, { studentId: student.id, date: today, ...fields });
const markDays = (days, status, { id } = student) =>
  Promise.all(
    days.map((day) => registrar.call(attendanceApi.mark, { studentId: id, date: november(day), status })),
  );
const as = ({ id }, status, fields) => ({ studentId: id, status, ...fields });
const saveRoll = (who, marks, date = today) =>
  who.send(attendanceApi.saveRollCall, { sectionId, date, marks });
const rollOn = async (date) => (await teacher.call(attendanceApi.rollCall, { sectionId, date })).rows;
const scan = (code, secondsAgo) => school.gate.send(attendanceApi.scan, { code, secondsAgo });
const suspend = (day, fields) =>
  registrar.call(noClassDaysApi.create, { date: november(day), reason: 'Typhoon', ...fields });

async function changeEnrollment(who, fields) {
  const [enrollment] = (await who.call(studentsApi.profile)).enrollments;
  await registrar.call(enrollmentsApi.update, { ...enrollment, ...fields });
}

describe('one student’s day', () => {
  test('a time-in decides the status by the section’s start, or else the school’s', async () => {
    const marked = async (day, fields) => (await mark({ date: november(day), ...fields })).body;
    expect(await marked(2, { timeIn: '07:30:59' })).toMatchObject({ status: 'present', timeIn: '07:30' });
    expect(await marked(3, { status: 'present', timeIn: '07:31' })).toMatchObject({
      status: 'late',
      lateMinutes: 1,
    });
    expect(await marked(4, { status: 'late', lateMinutes: 9 })).toMatchObject({
      lateMinutes: 9,
      timeIn: null,
    });
    expect(await marked(5, { status: 'excused', timeIn: '09:00' })).toMatchObject({
      status: 'excused',
      lateMinutes: 0,
    });
    await registrar.call(sectionsApi.update, { ...school.narra, startTime: '13:00' });
    expect(await marked(6, { timeIn: '13:20' })).toMatchObject({ status: 'late', lateMinutes: 20 });
    expect(summaryOf(await attendanceOf(student))).toMatchObject({
      present: 1,
      late: 3,
      excused: 1,
      lateHours: 5,
    });
  });

  test('bad input gets a message at its field, and only an excuse can be entered ahead', async () => {
    for (const [field, sent] of [
      ['status', {}],
      ['timeIn', { timeIn: '7:3o' }],
      ['timeOut', { timeIn: '08:00', timeOut: '07:59' }],
      ['timeIn', { status: 'absent', timeIn: '08:00' }],
      ['lateMinutes', { status: 'late', lateMinutes: '1o' }],
      ['lateMinutes', { status: 'late', lateMinutes: 1441 }],
      ['date', { status: 'present', date: november(31) }],
      ['date', { status: 'absent', date: november(28) }],
      ['date', { status: 'present', date: '2006-11-27' }],
      ['date', { status: 'excused', date: '2062-11-27' }],
    ]) {
      const { status, body } = await mark(sent);
      expect([status, Object.keys(body.fields)], JSON.stringify(sent)).toEqual([400, [field]]);
    }
    expect((await saveRoll(teacher, [as(student, 'present')], november(28))).body.code).toBe(
      'onlyExcusedAhead',
    );
    await mark({ status: 'excused', date: november(28) });
    expect((await attendanceOf(student)).days).toMatchObject([{ date: november(28), status: 'excused' }]);
  });

  test('a stale save is refused and shows the newer mark', async () => {
    await mark({ status: 'absent' }, adviser);
    const { status, body } = await mark({ status: 'present' }, teacher);
    expect([status, body.current.status]).toEqual([409, 'absent']);
    await mark({ status: 'present', was: body.current }, teacher);
    expect((await attendanceOf(student)).days).toMatchObject([{ status: 'present' }]);
  });

  test('days belong to their year, summer’s too, and the Dashboard has this month’s rate', async () => {
    const lastYear = await registrar.call(yearsApi.update, { ...school.lastYear, endsOn: '2026-03-31' });
    expect((await mark({ status: 'present', date: '2026-03-02' }, teacher)).status).toBe(403);
    await mark({ status: 'present', date: '2026-03-02' });
    await mark({ status: 'absent', date: '2026-05-31' });
    await mark({ status: 'absent', date: '2026-10-31' });
    await Promise.all([markDays([1, 2], 'present'), markDays([27], 'absent')]);
    const glance = async (sent) => (await student.call(dashboardApi.read, sent)).attendance;
    expect(await glance()).toEqual({ month: '2026-11', rate: 667 });
    expect(await glance({ yearId: lastYear.id })).toEqual({ month: null, rate: 500 });
    expect((await attendanceOf(student)).days).toHaveLength(4);
  });
});

describe('roll call', () => {
  test('saved twice, it leaves the same 40 records', async () => {
    await Promise.all(
      Array.from({ length: 38 }, (_, index) =>
        school.addStudent('Ana', `Reyes ${index}`, { sectionId, issueAccount: false }),
      ),
    );
    const marks = (await rollOn()).map(({ studentId }, index) => ({
      studentId,
      status: index < 2 ? 'absent' : 'present',
    }));
    const replies = await Promise.all([saveRoll(teacher, marks), saveRoll(teacher, marks)]);
    const stored = await rollOn();
    expect(stored).toMatchObject(marks);
    expect(replies.map(({ body }) => body.rows)).toEqual([stored, stored]);
    const { entries } = await school.admin.call(auditApi.list, { kind: 'attendance_days' });
    expect(entries.map(({ action }) => action)).toEqual(Array(40).fill('create'));
  });

  test('of two teachers who disagree at once, one is refused whole and shown the other’s marks', async () => {
    const replies = await Promise.all([
      saveRoll(teacher, [as(classmate, 'present'), as(student, 'absent')]),
      saveRoll(adviser, [as(classmate, 'present'), as(student, 'late')]),
    ]);
    const [saved, refused] = replies.sort((one, other) => one.status - other.status);
    expect([saved.status, refused.status, Object.keys(refused.body.fields)]).toEqual([
      200,
      409,
      ['marks.1.status'],
    ]);
    expect([refused.body.current.rows, await rollOn()]).toEqual([saved.body.rows, saved.body.rows]);
  });

  test('it lists who was in the section that day, and so does the section’s month', async () => {
    await changeEnrollment(student, { sectionId: school.molave.id, movesOn: november(10) });
    await changeEnrollment(student, { sectionId, movesOn: november(20) });
    await changeEnrollment(classmate, { enteredOn: november(5), status: 'dropped', leftOn: november(10) });
    const names = async (day) => (await rollOn(november(day))).map(({ firstName }) => firstName).join();
    expect(await Promise.all([4, 9, 10, 11, 20].map(names))).toEqual([
      'Niña',
      'Paolo,Niña',
      'Paolo',
      '',
      'Niña',
    ]);
    expect((await saveRoll(teacher, [as(student, 'present'), as(classmate, 'present')])).body.code).toBe(
      'notInSectionThatDay',
    );
    expect((await saveRoll(teacher, [as(student, 'present')], '2026-05-29')).body.code).toBe(
      'dayOutsideYear',
    );

    await markDays([9, 10, 20], 'present');
    await suspend(10, { gradeLevels: ['Grade 9'] });
    await suspend(20, { gradeLevels: ['Grade 9'] });
    const [month, years] = await talaan.database.read(school.id, (db) =>
      Promise.all([
        readSectionMonth(db, sectionId, '2026-11'),
        readAttendanceOfStudents(db, [student.id], school.year.id),
      ]),
    );
    expect(month.map(({ attendance }) => attendance.days.map(({ date }) => date))).toEqual([
      [],
      [9, 20].map(november),
    ]);
    expect(years.get(student.id)).toEqual(await attendanceOf(student));
    expect(summaryOf(years.get(student.id)).present).toBe(2);
  });

  test('the registrar sees which sections have none, less those with no class', async () => {
    const states = async (who = registrar) =>
      (await who.call(attendanceApi.progress)).sections.map(
        (one) => `${one.sectionName} ${rollStateOf(one)}`,
      );
    await Promise.all([scan(classmate.studentNo), mark({ status: 'excused' })]);
    expect(await states()).toEqual(['Molave notTaken', 'Narra notTaken']);
    await Promise.all([
      saveRoll(teacher, [as(classmate, 'present')]),
      suspend(27, { gradeLevels: ['Grade 9'] }),
    ]);
    expect(await states()).toEqual(['Molave noClass', 'Narra taken']);
    expect([await states(teacher), await states(school.idleTeacher)]).toEqual([['Narra taken'], []]);
  });
});

describe('the gate', () => {
  test('scans store times on the school’s clock, in whatever order they arrive', async () => {
    const rey = await school.addStudent('Rey', 'Lim', {
      studentNo: 'ab-007',
      lrn: '000123456789',
      sectionId,
    });
    // It is 10:00 in Manila. At 07:30 it was still the day before in UTC.
    await Promise.all([scan(' AB-007 ', 3600), scan(rey.lrn, 2.5 * 3600)]);
    const name = { firstName: 'Rey', middleName: null, lastName: 'Lim', suffix: null };
    expect((await scan(rey.lrn)).body).toEqual({ ...name, time: '10:00', direction: 'out', enrolled: true });
    const attendance = await attendanceOf(rey);
    expect(attendance.days).toMatchObject([{ date: '2026-11-27', status: null }]);
    expect(timesOf(attendance.days[0])).toEqual({ timeIn: '07:30', timeOut: '10:00' });
    expect(summaryOf(attendance).rate).toBeNull();
    expect((await scan('teacher')).body.code).toBe('noSuchStudent');
  });

  test('says who is not enrolled that day, but not why, and keeps their time', async () => {
    const { outsider } = school;
    const unplaced = await school.addStudent('Ana', 'Reyes');
    const old = await registrar.call(sectionsApi.create, {
      yearId: school.lastYear.id,
      gradeLevel: 'Grade 12',
      name: 'Yakal',
    });
    const graduate = await school.addStudent('Ben', 'Uy', { sectionId: old.id, issueAccount: false });
    await changeEnrollment(student, { status: 'transferred', leftOn: november(26) });
    await changeEnrollment(classmate, { status: 'dropped', leftOn: today });
    await changeEnrollment(outsider, { enteredOn: november(30) });

    const replies = [];
    for (const { studentNo } of [classmate, student, outsider, unplaced, graduate])
      replies.push((await scan(studentNo)).body);
    expect(replies.map(({ enrolled }) => enrolled)).toEqual([true, false, false, false, false]);
    expect(JSON.stringify(replies)).not.toMatch(/transferred|dropped/);
    expect((await attendanceOf(unplaced)).days).toMatchObject([{ firstScan: '10:00', status: null }]);
  });

  test('between two years, passes the students of both', async () => {
    await registrar.call(yearsApi.update, { ...school.year, endsOn: november(20) });
    const coming = await registrar.call(yearsApi.create, {
      label: 'Next',
      startsOn: '2027-01-04',
      endsOn: '2027-10-29',
    });
    const section = await registrar.call(sectionsApi.create, {
      yearId: coming.id,
      gradeLevel: 'Grade 7',
      name: 'Ipil',
    });
    const newcomer = await school.addStudent('Ben', 'Uy', { sectionId: section.id, issueAccount: false });
    for (const { studentNo } of [student, newcomer]) expect((await scan(studentNo)).body.enrolled).toBe(true);
  });

  test('a student who was only scanned can be deleted, and a refused delete keeps their scans', async () => {
    const trial = await school.addStudent('Trial', 'Card');
    const remove = () => registrar.send(studentsApi.remove, { id: trial.id });
    await scan(trial.studentNo);
    await markDays([26], 'present', trial);
    expect((await remove()).body.message).toMatch(/depend on it: Attendance$/);
    expect((await attendanceOf(trial)).days).toHaveLength(2);
    await registrar.call(attendanceApi.unmark, { studentId: trial.id, date: november(26) });
    expect((await remove()).status).toBe(200);
  });

  test('a late mark with no minutes takes those of the scan that the teacher saw', async () => {
    await scan(student.studentNo, 2 * 3600);
    expect((await mark({ status: 'late', seenScan: '08:00' })).body.lateMinutes).toBe(30);
  });

  test('a scan neither fails a save nor changes a mark, and an unseen one is followed up', async () => {
    const toCheck = async () =>
      (await adviser.call(attendanceApi.followUps)).scannedWhileAbsent.map(({ firstName }) => firstName);
    await scan(student.studentNo);
    await saveRoll(teacher, [as(student, 'absent'), as(classmate, 'absent')]);
    await scan(classmate.studentNo);
    const rows = await rollOn();
    expect(rows).toMatchObject(Array(2).fill({ status: 'absent', lateMinutes: 0, firstScan: '10:00' }));
    expect(await toCheck()).toEqual(['Paolo', 'Niña']);

    await mark({ status: 'absent', was: markIn(rows[1]), seenScan: '10:00' }, adviser);
    await adviser.call(attendanceApi.unmark, { studentId: classmate.id, date: today });
    expect(await toCheck()).toEqual([]);
    expect(await rollOn()).toMatchObject([{ status: null, firstScan: '10:00' }, { status: 'absent' }]);
  });
});

test('a record on a no-class day of the student’s level is kept, and counts again without it', async () => {
  await Promise.all([
    markDays([2, 3], 'present'),
    markDays([4, 5], 'absent'),
    suspend(2, { gradeLevels: ['Grade 9'] }),
  ]);
  const { id } = await suspend(4, { lastDate: november(6), gradeLevels: ['Grade 10'] });
  const rates = async () => [
    summaryOf(await attendanceOf(student)).rate,
    (await student.call(dashboardApi.read)).attendance.rate,
  ];
  expect(await rates()).toEqual([1000, 1000]);
  await registrar.call(noClassDaysApi.remove, { id });
  expect(await rates()).toEqual([500, 500]);
  await expect(suspend(4, { lastDate: '2027-11-06' })).rejects.toThrow('at most 100 days');
});

test('five absences in a row are counted in school days', async () => {
  const listed = async (who = registrar) => (await who.call(attendanceApi.followUps)).longAbsences;
  await Promise.all([
    markDays([12, 16, 17, 19, 20], 'absent'),
    markDays([13, 18], 'present'),
    markDays([30], 'excused'),
    markDays([16, 17, 19, 20, 23], 'absent', classmate),
    markDays([24], 'excused', classmate),
    suspend(18),
  ]);
  expect(await listed()).toEqual([]);
  await markDays([26], 'absent');
  expect(await listed()).toMatchObject([{ studentId: student.id, days: 5, since: november(16) }]);
  expect(await listed(school.idleTeacher)).toEqual([]);
});
