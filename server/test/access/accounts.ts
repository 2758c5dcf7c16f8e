import { accountsApi } from '@talaan/core/accounts/api';

import { everyone, office, unique } from './people';

const fields = () => ({ name: 'New', login: unique('staff'), roles: ['teacher'] });
const account = (school) => school.admin.call(accountsApi.create, fields());
const newcomer = async (school) => ({
  studentId: (await school.addStudent('New', 'Comer', { issueAccount: false })).id,
});

export default {
  'POST /auth/sign-in': 'public',
  'POST /auth/reset-request': 'public',
  'POST /auth/reset-confirm': 'public',
  'POST /auth/sign-out': { may: everyone, endsSession: true },
  'POST /auth/change-password': {
    may: everyone,
    sends(_, { credentials }) {
      const currentPassword = credentials.password;
      credentials.password = unique('password');
      return { currentPassword, password: credentials.password };
    },
  },
  'GET /me': { may: everyone },
  'DELETE /me/notices/{id}': { may: everyone, sends: () => ({ id: crypto.randomUUID() }), harmless: true },
  'GET /accounts': { may: ['admin'] },
  'POST /accounts': { may: ['admin'], sends: fields },
  'PUT /accounts/{id}': { may: ['admin'], sends: account },
  'PUT /accounts/{id}/active': { may: ['admin'], sends: account },
  'POST /accounts/{id}/password': { may: ['admin'], sends: account },
  'GET /students/{studentId}/account': { may: office, sends: newcomer },
  'POST /students/{studentId}/account': { may: office, sends: newcomer },
  'GET /audit': { may: ['admin'] },
};
