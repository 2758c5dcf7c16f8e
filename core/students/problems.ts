import type { Phrases } from '../common/phrases';

export const studentProblems = {
  badLrn: ['The LRN must be 12 digits', 'Dapat 12 digit ang LRN'],
  lrnTaken: ['Another student has this LRN', 'May ibang mag-aaral na may ganitong LRN'],
  noSuchStudent: ['No student has this ID or LRN', 'Walang mag-aaral na may ganitong ID o LRN'],
  alreadyEnrolled: [
    'The student already has an enrollment in this school year',
    'May enrollment na ang mag-aaral sa taong panuruang ito',
  ],
  otherYear: ['This belongs to another school year', 'Sa ibang taong panuruan ito'],
  afterYearEnd: ['This is after the school year ends', 'Lampas na ito sa pagtatapos ng taong panuruan'],
  leavingDateNeeded: ['Enter the student’s last day', 'Ilagay ang huling araw ng mag-aaral'],
  movedTooEarly: [
    'This is before the student joined their present section',
    'Mas maaga ito sa pagpasok ng mag-aaral sa kasalukuyan niyang seksyon',
  ],
  oneClassPerSubject: [
    'A student takes each subject in one class only',
    'Sa iisang klase lang puwedeng kunin ang bawat asignatura',
  ],
} satisfies Phrases;
