import { office, teachers } from './people';

const ofStudent = ({ student }) => ({ studentId: student.id });

const scored = (lock) => async (school) => {
  const student = await school.addStudent('New', 'Comer', {
    sectionId: school.narra.id,
    issueAccount: false,
  });
  await school.enterScores(school.mathClass, student, [80], { lock });
  const cell = { studentId: student.id, quarter: 1 };
  return {
    classId: school.mathClass.id,
    ...cell,
    reason: 'A slip',
    changes: [{ ...cell, was: 8000, score: 8100 }],
  };
};

export default {
  'GET /grades': { may: [...office, 'student', 'adviser'], sends: ofStudent },
  'GET /students/{studentId}/grades': { may: [...office, 'teacher', 'adviser'], sends: ofStudent },
  'GET /grades/progress': { may: [...office, ...teachers] },
  'GET /classes/{classId}/grades': {
    may: [...office, 'teacher', 'adviser'],
    sends: ({ mathClass }) => ({ classId: mathClass.id }),
  },
  'PUT /classes/{classId}/grades': { may: ['registrar', 'teacher'], sends: scored(false) },
  'POST /classes/{classId}/grades/lock': { may: ['registrar', 'teacher'], sends: scored(false) },
  'POST /classes/{classId}/grades/unlock': { may: office, sends: scored(true) },
};
