import { accountsApi, authApi } from '@talaan/core/accounts/api';
import { auditApi } from '@talaan/core/audit/api';
import { guardiansApi, studentsApi } from '@talaan/core/students/api';

import { apiClient } from '../../dev/server/apiClient';
import { emptySchool } from '../../server/test/support/school';
import { databaseUsers, expect, test } from './support/test';

const surnames = ['Aguinaldo', 'Bonifacio', 'Calderon'];
const CLIENTS_PER_SCHOOL = 8;
const ROUNDS = 5;

for (const user of databaseUsers) {
  test(`schools stay apart under concurrent load as ${user}`, async ({ newSite }) => {
    const site = await newSite(user);
    const server = await site.start();
    const schools = [];
    for (const surname of surnames) {
      const school = await site.addSchool(server, emptySchool);
      await school.addStaff(surname, ['teacher']);
      schools.push({ ...school, surname, student: await school.addStudent('Ana', surname) });
    }

    // Refused and rolled-back requests are mixed in, since they hand their connection on too.
    async function round({ id, admin, student, surname }, neighbour) {
      const guardian = { name: surname, relation: 'Aunt' };
      const intruder = apiClient(server.origin, admin.token.replace(id, neighbour.id));
      for (const [expected, who, endpoint, sent] of [
        [200, admin, guardiansApi.create, { ...guardian, studentId: student.id }],
        [404, admin, guardiansApi.create, { ...guardian, studentId: neighbour.student.id }],
        [200, admin, studentsApi.search],
        [401, intruder, studentsApi.search],
        [200, student, studentsApi.profile],
        [404, admin, studentsApi.profile, { studentId: neighbour.student.id }],
        [200, student, authApi.me],
        [200, admin, accountsApi.list],
        [200, admin, auditApi.list],
      ]) {
        const { status, body } = await who.send(endpoint, sent);
        const seen = surnames.filter((name) => JSON.stringify(body).includes(name));
        if (status !== expected || String(seen) !== (status === 200 ? surname : ''))
          strays.push(`${surname}: ${endpoint.method} ${endpoint.path} gave ${status} with [${seen}]`);
      }
    }

    const strays = [];
    await Promise.all(
      Array.from({ length: CLIENTS_PER_SCHOOL * schools.length }, async (_, client) => {
        for (let count = 0; count < ROUNDS; count++)
          await round(schools[client % schools.length], schools[(client + 1) % schools.length]);
      }),
    );
    expect(strays).toEqual([]);
    for (const { student, surname } of schools) {
      const { guardians } = await student.call(studentsApi.profile);
      expect(guardians.map(({ name }) => name)).toEqual(Array(CLIENTS_PER_SCHOOL * ROUNDS).fill(surname));
    }
    // The database's user is what this test says it is.
    expect(await site.query('select from students')).toHaveLength(user === 'a superuser' ? 3 : 0);
  });
}
