import { enrollmentsApi, guardiansApi, studentsApi } from '@talaan/core/students/api';

import { desks, office, students, unique } from './people';
import { recordAccess } from './records';

async function classChoice({ admin, student }) {
  const [{ id }] = (await student.call(studentsApi.profile)).enrollments;
  return { id, ...(await admin.call(enrollmentsApi.classes, { id })) };
}

export default {
  'GET /dashboard': { may: students },
  'GET /students': { may: desks },
  'GET /students/{id}': { may: desks, sends: ({ student }) => ({ id: student.id }) },
  'GET /profile': {
    may: [...office, 'student', 'teacher', 'adviser', 'cashier', 'nurse', 'counselor'],
    sends: ({ student }) => ({ studentId: student.id }),
  },
  ...recordAccess(studentsApi, office, () => ({
    studentNo: unique('N'),
    firstName: 'A',
    lastName: 'B',
    issueAccount: false,
  })),
  ...recordAccess(guardiansApi, office, ({ student }) => ({
    studentId: student.id,
    name: 'Rosa',
    relation: 'Mother',
  })),
  ...recordAccess(enrollmentsApi, office, async ({ addStudent, molave }) => ({
    studentId: (await addStudent('New', 'Comer', { issueAccount: false })).id,
    sectionId: molave.id,
  })),
  'GET /enrollments/{id}/classes': { may: office, sends: classChoice },
  'PUT /enrollments/{id}/classes': { may: office, sends: classChoice },
};
