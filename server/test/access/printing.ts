import { office } from './people';

const ofNarra = ({ narra }) => ({ sectionId: narra.id });
const ofStudent = ({ student }) => ({ studentId: student.id });

export default {
  'GET /report-card.pdf': { may: [...office, 'student', 'adviser'], sends: ofStudent },
  'GET /sections/{sectionId}/report-cards.pdf': { may: [...office, 'adviser'], sends: ofNarra },
  'GET /sections/{sectionId}/attendance.xlsx': {
    may: [...office, 'teacher', 'adviser', 'counselor'],
    sends: ofNarra,
  },
  'GET /classes/{classId}/grades.xlsx': {
    may: [...office, 'teacher', 'adviser'],
    sends: ({ mathClass }) => ({ classId: mathClass.id }),
  },
  'GET /fees/statement.pdf': { may: ['admin', 'cashier', 'student'], sends: ofStudent },
  'GET /fees/collections.xlsx': { may: ['admin', 'cashier'] },
  'GET /fees/arrears.xlsx': { may: ['admin', 'cashier'] },
  'GET /roster.xlsx': {
    may: [...office, 'teacher', 'adviser', 'cashier', 'nurse', 'counselor'],
    sends: ofNarra,
  },
};
