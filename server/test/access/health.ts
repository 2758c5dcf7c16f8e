import { healthApi, healthProfilesApi, immunizationsApi, visitsApi } from '@talaan/core/health/api';
import { roundKey } from '@talaan/core/health/rules';

import { unique } from './people';
import { recordAccess } from './records';

const may = ['nurse'];
const narraToday = ({ narra, today }) => ({ sectionId: narra.id, date: today });
const dose = () => ({ vaccine: unique('Vaccine '), dose: 1, status: 'complete' });

async function givenRound(school) {
  const round = { ...narraToday(school), ...dose() };
  await school.nurse.call(healthApi.vaccinate, { ...round, givenTo: [school.student.id] });
  return { ...round, round: roundKey(round) };
}

export default {
  'GET /health': { may: [...may, 'student'], sends: ({ student }) => ({ studentId: student.id }) },
  'GET /health/sections': { may },
  'GET /sections/{sectionId}/health': { may, sends: narraToday },
  'GET /sections/{sectionId}/measures': { may, sends: narraToday },
  'PUT /sections/{sectionId}/measures': {
    may,
    sends: async (school) => ({
      ...narraToday(school),
      ...(await school.nurse.call(healthApi.measures, narraToday(school))),
    }),
  },
  'POST /sections/{sectionId}/immunizations': {
    may,
    sends: (school) => ({ ...narraToday(school), ...dose(), givenTo: [school.student.id] }),
  },
  'PUT /sections/{sectionId}/immunizations': { may, sends: givenRound },
  'DELETE /sections/{sectionId}/immunizations': { may, sends: givenRound },
  ...recordAccess(visitsApi, may, ({ student, today }) => ({
    studentId: student.id,
    date: today,
    pulse: 80,
  })),
  ...recordAccess(immunizationsApi, may, ({ student }) => ({ studentId: student.id, ...dose() })),
  ...recordAccess(healthProfilesApi, may, async ({ addStudent }) => ({
    studentId: (await addStudent('New', 'Comer', { issueAccount: false })).id,
    bloodType: 'O+',
  })),
};
