import { guidanceSessionsApi } from '@talaan/core/guidance/api';

import { students } from './people';
import { recordAccess } from './records';

const may = ['counselor'];
const ofStudent = ({ student }) => ({ studentId: student.id });
const fields = (school) => ({ ...ofStudent(school), date: school.today, status: 'cancelled' });
const session = (school) => school.counselor.call(guidanceSessionsApi.create, fields(school));

export default {
  'GET /guidance': { may: [...may, 'student'], sends: ofStudent },
  'POST /guidance/requests': { may: students, sends: ({ today }) => ({ date: today }) },
  'POST /guidance/requests/{id}/withdraw': { may: ['student'], sends: session },
  'GET /students/{studentId}/guidance': { may, sends: ofStudent },
  'GET /guidance/agenda': { may },
  'GET /guidance/waiting': { may },
  'GET /guidance/counselors': { may },
  'GET /guidance/sessions/{id}': { may, sends: session },
  ...recordAccess(guidanceSessionsApi, may, fields),
};
