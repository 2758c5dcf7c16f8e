import { attendanceApi, noClassDaysApi } from '@talaan/core/attendance/api';
import { adjustmentsApi, invoicesApi, paymentsApi } from '@talaan/core/fees/records';
import { scheduleOf } from '@talaan/core/fees/schedule';
import { printingApi } from '@talaan/core/printing/api';
import { sectionsApi, subjectsApi } from '@talaan/core/school/api';
import { enrollmentsApi, studentsApi } from '@talaan/core/students/api';
import { beforeAll, expect, test } from 'vitest';

import { pagesOf, rowsOf, sheetOf } from './support/files';
import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school;

/** Marks November from Monday the 2nd: a letter for each day, and a space for none. */
async function markNovember({ id: studentId }, letters) {
  const statuses = { P: 'present', L: 'late', A: 'absent', E: 'excused' };
  for (const [index, letter] of [...letters].entries()) {
    const date = `2026-11-${String(index + 2).padStart(2, '0')}`;
    if (statuses[letter])
      await school.registrar.call(attendanceApi.mark, { studentId, date, status: statuses[letter] });
  }
}

async function changeEnrollment({ id: studentId }, changes) {
  const { enrollments } = await school.registrar.call(studentsApi.profile, { studentId });
  await school.registrar.call(enrollmentsApi.update, { ...enrollments[0], ...changes });
}

beforeAll(async () => {
  school = await workingSchool(talaan);
  const { student, classmate, mathClass, musicClass, enterScores } = school;
  await enterScores(mathClass, student, [80, 80, 80, 80]);
  await enterScores(musicClass, student, [90, 90, 90, 90]);
  await enterScores(mathClass, classmate, [75, 75, 75, 74]);
  await enterScores(musicClass, classmate, [61.37], { lock: false });
  await markNovember(student, 'PLAEPP P');
  await markNovember(classmate, 'AAAA   AA');
  await school.registrar.call(noClassDaysApi.create, { date: '2026-11-09', reason: 'Typhoon' });
  const leaver = await school.addStudent('Lea', 'Umali', { sectionId: school.narra.id, issueAccount: false });
  await markNovember(leaver, 'PP');
  await changeEnrollment(leaver, { status: 'transferred', leftOn: '2026-11-03' });
});

test('a student’s own report card has the figures of their screens', async () => {
  const file = await school.student.call(printingApi.reportCard);
  expect(file.name).toBe('Report card Dela Cruz, Niña 2026-2027.pdf');
  const pages = await pagesOf(file);
  expect(pages).toHaveLength(1);
  expect(pages[0].split('\n')).toEqual(
    expect.arrayContaining([
      'Grade 10, Narra 15 Female',
      'Mathematics 80 80 80 80 80.00 Passed',
      'General average 82.50',
      'School days 6 6',
      'Present 3 3',
      'Attendance rate: 80.0%',
      'The adviser',
    ]),
  );
  const { body } = await school.student.send(printingApi.reportCard, {}, { 'accept-language': 'fil' });
  expect((await pagesOf(body))[0]).toContain('Pangkalahatang marka 82.50');
});

test('a section’s cards are the students’ own, boys first, with no draft and nobody who left', async () => {
  const pages = await pagesOf(
    await school.adviser.call(printingApi.reportCards, { sectionId: school.narra.id }),
  );
  const own = [school.classmate, school.student].map((who) => who.call(printingApi.reportCard).then(pagesOf));
  expect(pages).toEqual((await Promise.all(own)).flat());
  expect(pages[0]).toContain('75 75 75 74 74.75 Failed\nMusic Incomplete\nGeneral average so far 74.75');
  expect(pages.join()).not.toContain('61.37');
});

test('a long card runs over pages and loses nothing, and any name makes a safe file name', async () => {
  const { admin } = school;
  const section = await admin.call(sectionsApi.create, {
    yearId: school.year.id,
    gradeLevel: 'Grade 11',
    name: 'STEM',
  });
  const subjects = await Promise.all(
    Array.from({ length: 40 }, (_, code) =>
      admin.call(subjectsApi.create, { code: `S${code}`, name: `${'Inquiry '.repeat(12)}End` }),
    ),
  );
  await school.setClasses(section, subjects);
  const { id } = await school.addStudent('Ma. "Ñ" ../\\;%\n'.repeat(3), 'W'.repeat(60), {
    sectionId: section.id,
    issueAccount: false,
  });

  const file = await admin.call(printingApi.reportCard, { studentId: id });
  expect(file.name).toMatch(/^Report card W{60}, Ma Ñ [\w Ñ-]+\.pdf$/);
  const pages = await pagesOf(file);
  expect(pages.join().match(/End/g)).toHaveLength(40);
  expect(pages.join().match(/W/g)).toHaveLength(60);
  expect(pages[1]).toMatch(/2026-2027 · 2\nLearning area Q1/);
});

test('a time with nobody enrolled is refused in words', async () => {
  const monthForm = (month) =>
    school.adviser.send(printingApi.monthForm, { sectionId: school.narra.id, month });
  const refused = { status: 404, body: { code: 'nobodyToPrint' } };
  expect(await school.student.send(printingApi.reportCard, { yearId: school.lastYear.id })).toMatchObject(
    refused,
  );
  expect(await monthForm('2024-11')).toMatchObject(refused);
  expect((await monthForm('2026-13')).body.fields).toEqual({ month: 'Enter a month such as 2026-11' });
});

test('SF2 counts a Saturday class, but neither a suspended day nor one that nobody marked', async () => {
  const file = await school.teacher.call(printingApi.monthForm, { sectionId: school.narra.id });
  const rows = rowsOf(file);
  expect(sheetOf(file)[`F${rows.length}`]).toMatchObject({ t: 'n', v: 0.8 });
  const brief = (row) => `${row[1] || row[0]} | ${row.slice(2, 10).join()} | ${row.slice(-5).join()}`;
  expect(rows.slice(4, 13).map(brief)).toEqual([
    'Name | 2,3,4,5,6,7,9,10 | Present,Late,Absent,Excused,Remarks',
    ' | Mo,Tu,We,Th,Fr,Sa,Mo,Tu | ,,,,',
    'Abad, Paolo | X,X,X,X,–,–,,X | 0,0,5,0,',
    'Male: total per day | 0,0,0,0,0,0,,0 | 0,0,5,0,',
    'Dela Cruz, Niña | ,L,X,E,,,,– | 3,1,1,1,',
    'Female: total per day | 1,1,0,0,1,1,,0 | 3,1,1,1,',
    'Umali, Lea | ,,–,–,–,–,,– | 2,0,0,0,Transferred Nov 3',
    'Sex not on record: total per day | 1,1,0,0,0,0,,0 | 2,0,0,0,',
    'Combined: total per day | 2,2,0,0,1,1,,0 | 5,1,6,1,',
  ]);
  expect(rows.map((row) => row.slice(0, 11).filter(Boolean).join(' '))).toEqual(
    expect.arrayContaining([
      'Days of classes: 7 Male Female Total',
      'Transferred 0 0 1',
      'Registered at the end of the month 1 1 2',
      'Absent 5 days in a row 1 0 1',
      'Average daily attendance 0 0.57 0.86',
      'Attendance rate 0.0% 80.0% 50.0%',
    ]),
  );
});

test('a class sheet names its drafts, and gives them no final', async () => {
  const rows = rowsOf(await school.teacher.call(printingApi.classSheet, { classId: school.musicClass.id }));
  expect(rows.slice(2, 5).map((row) => row.slice(2))).toEqual([
    ['Name', 'Q1', 'Q2', 'Q3', 'Q4', 'Final grade', 'Remarks', 'Not locked yet'],
    ['Abad, Paolo', '61.37', '', '', '', '', 'Incomplete', 'Q1'],
    ['Dela Cruz, Niña', '90', '90', '90', '90', '90.00', 'Passed', ''],
  ]);
});

test('a roster keeps a name that starts with = as text, and a teacher gets only their own sections', async () => {
  const sectionId = school.molave.id;
  await school.addStudent('Ana', '=SUM(A1:A9)', { studentNo: '007', sectionId, issueAccount: false });
  const { A5, C5 } = sheetOf(await school.registrar.call(printingApi.roster, { sectionId }));
  expect([A5.v, C5.v, C5.t, C5.f]).toEqual(['007', '=SUM(A1:A9)', 's', undefined]);

  const everyone = rowsOf(await school.registrar.call(printingApi.roster));
  expect(everyone.slice(3, 8).map((row) => row[3])).toEqual(['Rey', 'Ana', 'Paolo', 'Niña', 'Lea']);
  for (const who of [school.teacher, school.student]) {
    for (const sent of [{}, { sectionId }])
      expect((await who.send(printingApi.roster, sent)).status).toBe(403);
  }
});

test('last year’s adviser gets today’s contacts neither on a profile nor in a roster', async () => {
  const { admin, adviser, outsider, lastYear } = school;
  const { id: sectionId } = await admin.call(sectionsApi.create, {
    yearId: lastYear.id,
    gradeLevel: 'Grade 8',
    name: 'Acacia',
    adviserId: adviser.user.id,
  });
  await admin.call(enrollmentsApi.create, { studentId: outsider.id, sectionId });

  const profile = await adviser.send(studentsApi.profile, { studentId: outsider.id, yearId: lastYear.id });
  expect(profile.body.code).toBe('notYourStudent');
  expect((await adviser.send(printingApi.roster, { sectionId })).status).toBe(403);
  expect((await admin.send(printingApi.roster, { sectionId })).status).toBe(200);
});

test('9,000 less 3,000 paid and a 1,000 discount is 5,000 in every file, and a voided receipt counts in none', async () => {
  const { cashier, student, year, lastYear } = school;
  const ofYear = { studentId: student.id, yearId: year.id };
  const bill = (yearId, amount, count, firstDue) =>
    cashier.call(invoicesApi.create, {
      ...ofYear,
      yearId,
      description: 'Tuition',
      amount,
      installments: scheduleOf(amount, count, firstDue),
    });
  await bill(year.id, 900_000, 3, '2026-10-15');
  await bill(lastYear.id, 20_050, 1, '2026-03-01');
  await cashier.call(adjustmentsApi.create, {
    ...ofYear,
    kind: 'discount',
    label: 'Sibling',
    amount: 100_000,
  });
  await cashier.call(paymentsApi.create, { ...ofYear, amount: 300_000, receiptNo: '001' });
  const { id } = await cashier.call(paymentsApi.create, { ...ofYear, amount: 77_700, receiptNo: '002' });
  await cashier.call(paymentsApi.void, { id, reason: '=Wrong student' });

  const pages = await pagesOf(await student.call(printingApi.statement));
  expect(await pagesOf(await cashier.call(printingApi.statement, ofYear))).toEqual(pages);
  expect(pages.join()).not.toContain('777');
  expect(pages[0].split('\n')).toEqual(
    expect.arrayContaining([
      'Balance for the year ₱5,000.00',
      'Of this, overdue ₱2,000.00',
      'School year 2025-2026 ₱200.50',
      'Balance for all years ₱5,200.50',
      'Nov 15, 2026 Tuition (2/3) Overdue ₱3,000.00 ₱2,000.00',
    ]),
  );

  const figuresIn = async (endpoint) =>
    rowsOf(await cashier.call(endpoint))
      .slice(3)
      .map((row) => row.slice(3).join('|'));
  expect(await figuresIn(printingApi.arrears)).toEqual([
    '2026-11-15|₱2,000.00|₱200.50|₱5,000.00',
    '|₱2,000.00|₱200.50|₱5,000.00',
  ]);
  expect(await figuresIn(printingApi.collections)).toEqual([
    '001|₱3,000.00|||₱3,000.00|The cashier|||',
    '002|||||The cashier||₱777.00|=Wrong student',
    ...Array(2).fill('|₱3,000.00|₱0.00|₱0.00|₱3,000.00||||'),
  ]);
});
