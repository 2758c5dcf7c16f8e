import type { Phrases } from '../common/phrases';

export const attendanceProblems = {
  badLateMinutes: ['Enter from 0 to 1,440 minutes', 'Maglagay ng 0 hanggang 1,440 minuto'],
  statusNeeded: ['Choose a status, or enter a time-in', 'Pumili ng katayuan, o ilagay ang oras ng pagpasok'],
  outBeforeIn: [
    'The time-out can’t be before the time-in',
    'Hindi puwedeng mauna ang oras ng paglabas sa oras ng pagpasok',
  ],
  absentWithTime: [
    'An absent day has no times. Clear this, or choose another status.',
    'Walang oras ang araw ng pagliban. Alisin ito, o pumili ng ibang katayuan.',
  ],
  onlyExcusedAhead: [
    'A future day can only be marked excused',
    '“May paalam” lang ang maitatala sa araw na hindi pa dumarating',
  ],
  dayOutsideYear: ['This date is outside the school year', 'Wala sa taong panuruan ang petsang ito'],
  notInSectionThatDay: [
    'This student was not in the section on that day',
    'Wala sa seksyon ang mag-aaral na ito sa araw na iyon',
  ],
  breakTooLong: ['A break is at most 100 days long', 'Hanggang 100 araw lang ang isang bakasyon'],
} satisfies Phrases;
