import { accountsApi, authApi } from '@talaan/core/accounts/api';
import { attendanceApi } from '@talaan/core/attendance/api';
import { auditApi } from '@talaan/core/audit/api';
import { feesApi } from '@talaan/core/fees/api';
import { gradesApi } from '@talaan/core/grades/api';
import { importProgress, importsApi, slipsApi } from '@talaan/core/imports/api';
import { printingApi } from '@talaan/core/printing/api';
import { sectionsApi } from '@talaan/core/school/api';
import { enrollmentsApi, studentsApi } from '@talaan/core/students/api';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';

import { rosterRows, workbookOf } from '../../dev/demo/rosterFile';
import { pagesOf, rowsOf } from './support/files';
import { emptySchool, workingSchool } from './support/school';
import { testServer } from './support/server';
import { schoolForm1 } from './support/sf1';

const talaan = testServer();
let school;
beforeAll(async () => {
  school = await workingSchool(talaan);
});

const fileOf = (content) =>
  new File([Array.isArray(content) ? workbookOf({ List: content }) : content], 'list');
const outcomesOf = ({ rows }) => rows.map(({ outcome }) => outcome);
const badOf = ({ badCells }) => badCells.map(({ row, column, message }) => `${column}${row} ${message}`);
const lastLogged = async () => (await school.admin.call(auditApi.list)).entries[0].seq;

async function preview(content, { kind = 'students', by = school.admin, ...answers } = {}) {
  const sent = { file: fileOf(content), ...answers };
  const previewed = await by.call(importsApi[kind].preview, sent);
  return {
    ...previewed,
    confirm: () => by.send(importsApi[kind].confirm, { ...sent, revision: previewed.revision }),
  };
}

async function bringIn(content, options) {
  const previewed = await preview(content, options);
  expect(await previewed.confirm()).toMatchObject({ status: 200, body: {} });
  return previewed;
}

async function profileOf(q) {
  const [found] = (await school.registrar.call(studentsApi.search, { q })).students;
  return found && school.registrar.call(studentsApi.profile, { studentId: found.id });
}

describe('students', () => {
  test('School Form 1 brings students, guardians and enrollments; its preview and its repeat change nothing', async () => {
    const before = await lastLogged();
    const first = await preview(schoolForm1());
    expect([outcomesOf(first), await lastLogged()]).toEqual([['new', 'new', 'new'], before]);

    await first.confirm();
    const juan = await profileOf('404834170001');
    expect(juan).toMatchObject({
      suffix: 'JR.',
      guardians: [
        { relation: 'Mother', phone: '09170000000', isPrimary: true },
        { relation: 'Father', isPrimary: false },
      ],
      enrollments: [{ sectionId: school.narra.id }],
    });
    expect((await school.registrar.call(gradesApi.report, { studentId: juan.id })).subjects).toHaveLength(2);
    expect(first.rows[2].detail).toContain('Grade 10, Narra · Transferred out on Aug 1, 2026');
    expect((await profileOf('404834170003')).enrollments).toMatchObject([
      { sectionId: school.narra.id, status: 'transferred', leftOn: '2026-08-01' },
    ]);

    const after = await lastLogged();
    expect((await first.confirm()).status).toBe(200);
    expect(outcomesOf(await bringIn(schoolForm1()))).toEqual(['unchanged', 'unchanged', 'unchanged']);
    expect(await lastLogged()).toBe(after);
    expect((await preview(schoolForm1({ year: '2025-2026' }))).notes[0]).toMatch(
      /2025-2026, but .* 2026-2027/,
    );
  });

  test('an exported roster imports unchanged, and a template is read whole, in both languages', async () => {
    for (const language of ['en', 'fil']) {
      const download = async (endpoint) =>
        (await school.admin.send(endpoint, {}, { 'accept-language': language })).body;
      const roster = await preview((await download(printingApi.roster)).content);
      expect([badOf(roster), new Set(outcomesOf(roster))]).toEqual([[], new Set(['unchanged'])]);
      for (const [kind, row] of [
        ['students', ['T1', '', 'Go', 'Al']],
        ['staff', ['ago', 'Al Go', 'Guro']],
      ]) {
        const [headings] = rowsOf(await download(importsApi[kind].template));
        expect(await preview([headings, row], { kind })).toMatchObject({
          rows: [{ outcome: 'new' }],
          ignoredColumns: [],
        });
      }
    }
  });

  test('a row is matched by LRN, then by ID, never by name; an empty cell or a shorter form erases nothing', async () => {
    const headings = 'Student ID,LRN,Last name,First name,Middle name,Phone,Grade,Section,Mother\n';
    await bringIn(
      `${headings}0071,404834180001,Uy,Al,Ramos,09171111111,10,Narra,Rosa Uy\n0072,,Uy,Bo,,,,,\n0073,404834180003,Uy,Cy,,,,,`,
    );
    const { rows, notes } = await bringIn(
      `${headings},404834180001,Uy,Al,R.,,10,Acacia,Rose Uy\n0072,404834180002,Uy,Bo,,,,,\n73,404834180003,Uy,Cy,,,,,\n0074,,Uy,Cy,,,,,`,
    );
    expect(rows).toMatchObject([
      {
        changes: [
          { from: 'Grade 10, Narra', to: 'Grade 10, Acacia' },
          { from: 'Rosa Uy (Mother)', to: 'Rose Uy (Mother)' },
        ],
      },
      { changes: [{ label: 'LRN', from: null }] },
      { outcome: 'unchanged' },
      { outcome: 'new' },
    ]);
    expect(notes[0]).toBe('New sections in 2026-2027: Grade 10, Acacia.');
    expect(await profileOf('404834180001')).toMatchObject({
      studentNo: '0071',
      middleName: 'Ramos',
      phone: '09171111111',
      guardians: [{ name: 'Rose Uy', isPrimary: true }],
      enrollments: [{ sectionName: 'Acacia', movedOn: school.today }],
    });
  });

  test('a row that names the wrong student, or two, is bad, and then nothing is stored', async () => {
    const headings = 'Student ID;LRN;Name;Section\n';
    await bringIn(
      `${headings}0081;404834190001;Sy, Al\n0082;404834190002;Sy, Bo\n0083;;Sy, Cy\n0084;404834190004;Sy, Di`,
    );
    const previewed = await preview(
      `${headings}0081;404834199999;Sy, Al\n0083;404834190002;Sy, Bo\nCashier;;Sy, Ed\n82;;Sy, Bo\n0084;;Sy, Di\n;404834190004;Sy, Di\n0085;;Sy, Fe;Nowhere\n0086;;Sy, Good`,
    );
    expect(badOf(previewed)).toEqual([
      'A2 This ID belongs to Al Sy, whose LRN is 404834190001',
      'A3 This ID belongs to Cy Sy, but the LRN belongs to Bo Sy',
      'A4 Another student or staff member already uses this',
      expect.stringMatching(/^A5 This may be 0082/),
      'B7 Row 6 is also Di Sy',
      'D8 Give the grade level of section “Nowhere”',
    ]);
    expect((await previewed.confirm()).body.code).toBe('fixBadRows');
    expect(await profileOf('0086')).toBeUndefined();
  });

  test('a confirmation needs its question answered, and its preview still true', async () => {
    const csv = 'Student ID;Name;Birth date\n0091;Co, Al;3/4/2011';
    expect((await (await preview(csv)).confirm()).body.fields).toHaveProperty('dateOrder');
    const previewed = await preview(csv, { dateOrder: 'dayFirst' });
    await school.addStudent('Someone', 'Else', { studentNo: '0091', issueAccount: false });
    expect(await previewed.confirm()).toMatchObject({ status: 409, body: { code: 'previewOutdated' } });
  });

  test('an import shows its progress, and is undone whole if its last row was changed meanwhile', async () => {
    const { studentNo, id } = school.outsider;
    const previewed = await preview([...rosterRows(260), [studentNo, '', 'Ocampo', 'Reynaldo']]);
    let confirming;
    await talaan.database.write(school.id, null, async (db) => {
      await db.updateTable('students').set({ address: 'Moved' }).where('id', '=', id).execute();
      confirming = previewed.confirm();
      await expect
        .poll(() => school.admin.call(importProgress), { timeout: 50_000 })
        .toEqual({ savedRows: 250 });
    });
    expect((await confirming).body.code).toBe('previewOutdated');
    expect(await profileOf('136512260001')).toBeUndefined();
    expect((await school.admin.call(sectionsApi.list)).map(({ name }) => name)).not.toContain('Section 1');
  });

  test('a file that is too large, missing or for a school with no year is refused', async () => {
    const { admin } = await emptySchool(talaan);
    const send = async (file) => (await admin.send(importsApi.students.preview, { file })).body;
    expect((await send(fileOf('x'.repeat(11_000_000)))).message).toMatch(/over 10 MB/);
    expect((await send(undefined)).fields).toHaveProperty('file');
    expect((await send(fileOf(rosterRows(1)))).code).toBe('importNeedsYear');
  });
});

describe('students who have left', () => {
  /** Each row is an ID, a remark and perhaps a section. */
  const listOf = (...rows) => [
    ['ID', 'Name', 'Section', 'Remarks'],
    ...rows.map(([id, remark = '', section = '8 - Yakal']) => [id, 'Tan, Al', section, remark]),
  ];
  const enrollmentOf = async (id) => (await profileOf(id)).enrollments[0];
  const mark = async (id, date, status) =>
    school.registrar.call(attendanceApi.mark, { studentId: (await profileOf(id)).id, date, status });

  test('a remark ends the enrollment on its date, or else today, and no later file undoes that', async () => {
    await bringIn(listOf(['L101'], ['L102'], ['L103']));
    await mark('L101', '2026-08-17', 'absent');
    const list = listOf(['L101', 'T/O DATE:2026/08/14'], ['L102', 'DRP', ''], ['L103', 'CCT']);
    const { rows, notes } = await bringIn(list);
    expect(rows.map(({ changes }) => changes)).toEqual([
      [{ label: 'Enrollment', from: 'Enrolled', to: 'Transferred out on Aug 14, 2026' }],
      [{ label: 'Enrollment', from: 'Enrolled', to: 'Dropped on Nov 27, 2026' }],
      [],
    ]);
    expect(notes).toEqual(
      [/enrollment ends: row 2, 3\./, /^No full date .* row 3\./].map((pattern) =>
        expect.stringMatching(pattern),
      ),
    );

    expect(outcomesOf(await bringIn(list))).toEqual(['unchanged', 'unchanged', 'unchanged']);
    const older = await bringIn(listOf(['L101', 'T/O'], ['L102', '', '10 - Narra']));
    expect(older.notes).toEqual([expect.stringMatching(/^Already recorded .* row 3\./)]);
    expect(await Promise.all(['L101', 'L102', 'L103'].map(enrollmentOf))).toMatchObject([
      { status: 'transferred', leftOn: '2026-08-14' },
      { status: 'dropped', leftOn: '2026-11-27', sectionName: 'Yakal' },
      { status: 'enrolled', leftOn: null },
    ]);

    await bringIn(listOf(['L102', 'DRP Sept 30, 2026']));
    expect(await enrollmentOf('L102')).toMatchObject({ status: 'dropped', leftOn: '2026-09-30' });
  });

  test('with no date, a past year’s enrollment ends with that year, and none is started', async () => {
    const yearId = school.lastYear.id;
    await bringIn(listOf(['L111']), { yearId });
    const { notes } = await bringIn(listOf(['L111', 'DRP'], ['L112', 'T/O']), { yearId });
    expect([notes.at(-1), await enrollmentOf('L112')]).toEqual([
      expect.stringMatching(/doesn’t enroll them: row 3/),
      undefined,
    ]);
    expect(await enrollmentOf('L111')).toMatchObject({ status: 'dropped', leftOn: '2026-05-31' });
  });

  test('a remark that the school’s records contradict is a bad row', async () => {
    await bringIn(listOf(['L121'], ['L122'], ['L123'], ['L124']));
    await mark('L121', '2026-09-01', 'late');
    await school.registrar.call(enrollmentsApi.update, {
      ...(await enrollmentOf('L124')),
      status: 'completed',
    });
    const list = listOf(
      ['L121', 'DRP 2026-08-14'],
      ['L122', 'T/O', '10 - Narra'],
      ['L123', 'DRP 2025-08-14'],
      ['L124', 'T/O'],
    );
    expect(badOf(await preview(list)).map((message) => message.split('. ')[0])).toEqual([
      'D2 This student was in school on Sep 1, 2026, after Aug 14, 2026',
      'D3 This student is now in Grade 8, Yakal',
      'D4 Aug 14, 2025 is not in school year 2026-2027',
      'D5 This student completed 2026-2027',
    ]);
  });
});

test('a staff list adds accounts and roles, takes none away, and gives the admin no private role', async () => {
  const kind = 'staff';
  const headings = 'Employee No.;Name;Position\n';
  expect(
    badOf(
      await preview(`${headings}admin;Head;Nurse\n2026-0001;Al Go;Teacher\n7;Bo Go;Administrative Aide`, {
        kind,
      }),
    ),
  ).toEqual(
    [/^C2 You can’t give yourself/, /^A3 Another student/, /^C4 .* is not a role/].map((pattern) =>
      expect.stringMatching(pattern),
    ),
  );

  const list = `${headings}0042;PEÑA, TERESA V.;Master Teacher II / Registrar\nLIBRARIAN;The librarian;Guro`;
  expect(outcomesOf(await bringIn(list, { kind }))).toEqual(['new', 'changed']);
  expect(outcomesOf(await preview(list, { kind }))).toEqual(['unchanged', 'unchanged']);
  const accounts = await school.admin.call(accountsApi.list);
  expect(accounts.filter(({ login }) => ['0042', 'librarian'].includes(login))).toMatchObject([
    { name: 'TERESA V. PEÑA', roles: ['registrar', 'teacher'] },
    { roles: ['teacher', 'librarian'] },
  ]);
});

test('opening balances take debts and credits, replace themselves, and never reach the wrong student', async () => {
  const options = { kind: 'balances', by: school.cashier };
  const balances = () =>
    Promise.all(
      [school.student, school.classmate].map(async (one) => (await one.call(feesApi.account)).balance),
    );
  const [nina, paolo] = [school.student.studentNo, school.classmate.studentNo];
  const headings = 'Student No.;Name;Amount;Balance\n';
  expect(
    badOf(await preview(`${headings}${nina};Abad, Paolo;;5\n${paolo};;;85,5\nnobody;;;5`, options)),
  ).toEqual(
    [/^A2 This belongs to Niña/, /^D3 The comma in “85,5”/, /^A4 No student/].map((pattern) =>
      expect.stringMatching(pattern),
    ),
  );

  const list = `${headings}${nina};DELACRUZ, NINA;9000;P1,250.50\n${paolo};;9000;(200.00)\nTOTAL;;18000;1,050.50`;
  expect((await bringIn(list, options)).notes[0]).toContain('₱1,250.50 owed, and ₱200.00 in credit');
  expect(outcomesOf(await bringIn(list, options))).toEqual(['unchanged', 'unchanged']);
  expect(await balances()).toEqual([125_050, -20_000]);
  await bringIn(`${headings}${nina};;;1000\n${paolo};;;`, options);
  expect(await balances()).toEqual([100_000, -20_000]);
});

test('slips go only to unused accounts in the caller’s care, and their passwords are stored nowhere', async () => {
  const { admin, registrar, student } = school;
  await bringIn('ID;Name;Grade;Section\nS1;Peña, Niño;7;Ipil\nS2;Yap, Bo;7;Ipil');
  await bringIn('Username,Name,Role\nnewteacher,Al Go,Teacher', { kind: 'staff' });
  const ipil = async () =>
    (await registrar.call(slipsApi.waiting)).find(({ placement }) => placement?.sectionName === 'Ipil');
  const staffOf = async (who) => (await who.call(slipsApi.waiting)).find(({ key }) => key === 'staff');
  expect(await staffOf(registrar)).toBeUndefined();

  const accountIds = [
    ...(await ipil()).withoutPassword,
    ...(await staffOf(admin)).withoutPassword,
    student.user.id,
  ];
  const issued = await registrar.call(slipsApi.issue, { accountIds });
  expect(issued.map(({ login }) => login)).toEqual(['S1', 'S2']);
  await student.call(authApi.me);

  const slips = issued.map((one) => ({ ...one, group: 'Grade 7, Ipil' }));
  const [page] = await pagesOf(await registrar.call(slipsApi.print, { address: 'talaan.example', slips }));
  for (const text of ['Niño Peña', school.code, issued[1].password]) expect(page).toContain(text);

  await school.signIn(issued[0]);
  expect(await ipil()).toMatchObject({ withoutPassword: [], withUnusedPassword: [accountIds[1]] });
  const { rows } = await talaan.database.read(school.id, (db) =>
    sql`select schema_to_xml(current_schema, false, false, '') as everything`.execute(db),
  );
  expect(rows[0].everything).toContain('Niño');
  for (const { password } of issued) expect(rows[0].everything + talaan.log).not.toContain(password);
});
