import { noClassDaysApi } from '@talaan/core/attendance/api';

import { desks, office, teachers, unique } from './people';
import { recordAccess } from './records';

const markers = ['registrar', 'teacher', 'adviser'];
const readers = [...markers, 'admin', 'counselor'];
const overseers = [...office, ...teachers, 'counselor'];
const day = ({ student, today }) => ({ studentId: student.id, date: today, status: 'present' });

export default {
  'GET /attendance': { may: [...readers, 'student'], sends: day },
  'PUT /attendance': { may: markers, sends: day },
  'DELETE /attendance': { may: markers, sends: day },
  'GET /attendance/progress': { may: overseers },
  'GET /attendance/follow-ups': { may: overseers },
  'GET /sections/{sectionId}/roll-call': { may: readers, sends: ({ narra }) => ({ sectionId: narra.id }) },
  'PUT /sections/{sectionId}/roll-call': {
    may: markers,
    sends: (school) => ({ sectionId: school.narra.id, date: school.today, marks: [day(school)] }),
  },
  'POST /attendance/scans': { may: ['gate'], sends: ({ student }) => ({ code: student.studentNo }) },
  'GET /no-class-days': { may: desks },
  ...recordAccess(noClassDaysApi, office, ({ today }) => ({ date: today, reason: unique('Typhoon ') })),
};
