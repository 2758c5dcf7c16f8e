import { authApi } from '@talaan/core/accounts/api';
import { classesApi, sectionsApi, subjectsApi, yearsApi } from '@talaan/core/school/api';

import { desks, office, students, unique } from './people';
import { recordAccess } from './records';

let year = 1950;
function yearFields() {
  year += 1;
  return { label: unique('Year '), startsOn: `${year}-06-01`, endsOn: `${year}-06-02` };
}

export default {
  'PUT /school': {
    may: ['admin'],
    sends: async (_, who) => ({ ...(await who.call(authApi.me)).school, id: undefined }),
  },
  'GET /teachers': { may: desks },
  'GET /years': { may: [...desks, ...students] },
  ...recordAccess(yearsApi, office, yearFields),
  'POST /years/{id}/activate': { may: office, sends: ({ year }) => ({ id: year.id }) },
  'GET /subjects': { may: desks },
  ...recordAccess(subjectsApi, office, () => ({ code: unique('C'), name: 'Subject' })),
  'GET /sections': { may: desks },
  ...recordAccess(sectionsApi, office, ({ year }) => ({
    yearId: year.id,
    gradeLevel: 'Grade 7',
    name: unique('S'),
  })),
  'GET /classes': { may: desks },
  'GET /sections/{sectionId}/classes': { may: desks, sends: ({ narra }) => ({ sectionId: narra.id }) },
  'PUT /sections/{sectionId}/classes': {
    may: office,
    sends: async ({ admin, narra: { id: sectionId } }) => ({
      sectionId,
      ...(await admin.call(classesApi.ofSection, { sectionId })),
    }),
  },
};
