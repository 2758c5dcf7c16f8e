import { accountsApi } from '@talaan/core/accounts/api';
import { importsApi } from '@talaan/core/imports/api';

import { desks, office, unique } from './people';

function importAccess(kind, may, csvOf) {
  const upload = (school) => ({ yearId: school.year.id, file: new File([csvOf(school)], 'list.csv') });
  async function confirmation(school) {
    const sent = upload(school);
    return { ...sent, revision: (await school[may[0]].call(importsApi[kind].preview, sent)).revision };
  }
  return {
    [`POST /imports/${kind}/preview`]: { may, sends: upload, harmless: kind === 'staff' },
    [`POST /imports/${kind}`]: { may, sends: confirmation, harmless: kind === 'staff' },
    [`GET /imports/${kind}/template.xlsx`]: { may },
  };
}

async function newcomer({ admin, addStudent }) {
  const { id: studentId } = await addStudent('New', 'Comer', { issueAccount: false });
  return { accountIds: [(await admin.call(accountsApi.ofStudent, { studentId })).id] };
}

export default {
  ...importAccess('students', office, () => `Student ID;Name;Section\n${unique('imported')};Lim, Ana;Narra`),
  ...importAccess('staff', ['admin'], () => `Username,Name,Roles\n${unique('imported')},Ana Lim,Teacher`),
  ...importAccess(
    'balances',
    ['cashier'],
    ({ student }) => `Student ID,Balance\n${student.studentNo},${unique('1')}`,
  ),
  'GET /imports/progress': { may: desks },
  'GET /slips/waiting': { may: office },
  'POST /slips/passwords': { may: office, sends: newcomer, harmless: true },
  'POST /slips.pdf': {
    may: office,
    sends: () => ({
      address: 'talaan.example',
      slips: [{ name: 'Ana Lim', login: '1', password: 'secret', group: 'Narra' }],
    }),
  },
};
