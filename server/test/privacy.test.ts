import { auditApi } from '@talaan/core/audit/api';
import { recordKinds } from '@talaan/core/audit/kinds';
import { guidanceApi, guidanceSessionsApi } from '@talaan/core/guidance/api';
import { healthApi, healthProfilesApi, immunizationsApi, visitsApi } from '@talaan/core/health/api';
import { studentsApi } from '@talaan/core/students/api';
import { beforeAll, describe, expect, test } from 'vitest';

import { everyone } from './access/people';
import { access, endpointOf } from './support/access';
import { textOf } from './support/files';
import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();

const sessionOf = ({ counselor, today }, { id: studentId }, notes) =>
  counselor.call(guidanceSessionsApi.create, {
    studentId,
    counselorId: counselor.user.id,
    date: today,
    time: '09:00',
    status: 'scheduled',
    notes,
  });
const visitOf = ({ nurse, today }, { id: studentId }, findings) =>
  nurse.call(visitsApi.create, { studentId, date: today, height: 15_500, weight: 4800, findings });

test('over every GET route and role, a marked note, finding and draft reach only their readers', async () => {
  const school = await workingSchool(talaan);
  const people = Object.fromEntries(everyone.map((name) => [name, school[name]]));
  people.adminNurse = await school.addStaff('head.nurse', ['admin', 'nurse']);
  people.adminCounselor = await school.addStaff('head.counselor', ['admin', 'counselor']);

  const { paths } = await (await fetch(`${talaan.origin}/api/v1/openapi.json`)).json();
  const requests = [];
  for (const path of Object.keys(paths).filter((one) => paths[one].get)) {
    const rule = access[`GET ${path}`];
    requests.push([endpointOf(`GET ${path}`), (await rule.sends?.(school, school[rule.may[0]])) ?? {}]);
  }

  // Planted last, so that they are on the first page of whatever lists the newest.
  const marks = { note: /quokkanote/, finding: /quokkafinding/, draft: /(?<![\w-])61\.?37(?![\w-])/ };
  const session = await sessionOf(school, school.student, 'A quokkanote');
  const visit = await visitOf(school, school.student, 'A quokkafinding');
  await school.enterScores(school.mathClass, school.student, [61.37], { lock: false });
  for (const [endpoint] of requests.filter(([{ path }]) => path.endsWith('/:id')))
    requests.push([endpoint, { id: session.id }], [endpoint, { id: visit.id }]);
  for (const kind of ['guidance_sessions', 'health_visits', 'grades'])
    requests.push([auditApi.list, { kind }]);

  const readers = { note: new Set(), finding: new Set(), draft: new Set() };
  await Promise.all(
    Object.entries(people).map(async ([name, person]) => {
      for (const [endpoint, sent] of requests) {
        const { status, body } = await person.send(endpoint, sent);
        expect([200, 403, 404], endpoint.path).toContain(status);
        const text = body.content ? await textOf(body) : JSON.stringify(body);
        for (const [mark, pattern] of Object.entries(marks)) if (pattern.test(text)) readers[mark].add(name);
      }
    }),
  );

  expect(readers).toEqual({
    note: new Set(['counselor', 'adminCounselor']),
    finding: new Set(['student', 'nurse', 'adminNurse']),
    draft: new Set(['teacher', 'adviser', 'registrar', 'admin', 'adminNurse', 'adminCounselor']),
  });

  // PostgreSQL quotes the whole row when it refuses one.
  const tables = ['guidance_sessions', 'health_visits'];
  const alterBoth = (change) =>
    talaan.database.ownerPool.query(tables.map((table) => `alter table ${table} ${change};`).join(''));
  await alterBoth('add constraint broken check (false) not valid');
  const faults = [
    await school.counselor.send(guidanceSessionsApi.update, session),
    await school.nurse.send(visitsApi.update, visit),
  ];
  await alterBoth('drop constraint broken');
  expect(faults).toMatchObject([{ status: 500 }, { status: 500 }]);
  const log = talaan.log.join('').replace(/"pid":\d+/g, '');
  expect(log).toContain('broken');
  for (const pattern of Object.values(marks)) expect(log + JSON.stringify(faults)).not.toMatch(pattern);
}, 180_000);

describe('the audit log', () => {
  const confidential = Object.keys(recordKinds).filter((kind) => recordKinds[kind].confidential);
  const entriesFor = async (reader, filter) =>
    (await reader.call(auditApi.list, filter)).entries
      .filter(({ kind }) => confidential.includes(kind))
      .reverse();
  const lineOf = ({ actorName, action, kind, studentName }) =>
    `${actorName}: ${action} ${kind} of ${studentName}`;

  let school, head;
  beforeAll(async () => {
    school = await workingSchool(talaan);
    head = await school.addStaff('head', ['admin', 'nurse', 'counselor']);
    const { student, nurse, counselor, today, narra } = school;
    const studentId = student.id;

    await visitOf(school, student, 'Asthma');
    await nurse.call(healthProfilesApi.create, { studentId, bloodType: 'O+' });
    await nurse.call(immunizationsApi.create, { studentId, vaccine: 'Td', dose: 1, status: 'due' });
    await nurse.call(healthApi.record, { studentId });
    await nurse.call(healthApi.section, { sectionId: narra.id });
    await nurse.call(healthApi.measures, { sectionId: narra.id, date: today });
    const { id } = await sessionOf(school, student, 'Trouble at home');
    await counselor.call(guidanceApi.ofStudent, { studentId });
    await counselor.call(guidanceSessionsApi.read, { id });
    await counselor.call(guidanceApi.agenda);
    await student.call(guidanceApi.request, { date: today });
    for (const endpoint of [healthApi.record, healthApi.record, guidanceApi.sessions])
      await student.call(endpoint);
  });

  test('holds every opening by staff, and a student’s own once a day', async () => {
    const openings = (await entriesFor(head)).filter(({ action }) => action === 'open');
    expect(openings.map(lineOf)).toEqual([
      'The nurse: open health_visits of Niña Dela Cruz',
      'The nurse: open health_visits of null',
      'The nurse: open health_visits of null',
      'The counselor: open guidance_sessions of Niña Dela Cruz',
      'The counselor: open guidance_sessions of Niña Dela Cruz',
      'The counselor: open guidance_sessions of null',
      'Niña Dela Cruz: open health_visits of Niña Dela Cruz',
      'Niña Dela Cruz: open guidance_sessions of Niña Dela Cruz',
    ]);
    const section = [school.classmate.id, school.student.id];
    expect(openings.map(({ newValues }) => newValues?.studentIds).filter(Boolean)).toEqual([
      section,
      section,
      [school.student.id],
    ]);
  });

  test('tells the admin what staff did and when, and never about which student', async () => {
    const ofStaff = (await entriesFor(head)).filter(({ actorName }) => actorName.startsWith('The '));
    const hidden = { studentName: null, oldValues: null, newValues: null };
    expect(ofStaff).toHaveLength(10);
    expect(await entriesFor(school.admin)).toEqual(ofStaff.map((entry) => ({ ...entry, ...hidden })));
    for (const kind of [undefined, ...confidential])
      expect(await entriesFor(school.admin, { kind, studentId: school.student.id })).toEqual([]);
  });

  test('has no back door in a refused delete, which names neither the clinic nor guidance', async () => {
    for (const addRecord of [visitOf, sessionOf]) {
      const student = await school.addStudent('Ana', 'Reyes', { issueAccount: false });
      await addRecord(school, student, 'Private');
      expect((await school.admin.send(studentsApi.remove, { id: student.id })).body).toEqual({
        code: 'inUse',
        message: 'This can’t be deleted while other records depend on it: those of another desk',
      });
    }
  });
});
