import type { Phrases } from '../common/phrases';

export const schoolProblems = {
  badTimeZone: ['Enter a time zone such as Asia/Manila', 'Maglagay ng time zone gaya ng Asia/Manila'],
  badUnits: ['Units must be above 0 and at most 20', 'Ang yunit ay dapat higit sa 0 at hanggang 20'],
  yearLabelTaken: ['Another school year has this name', 'May ibang taong panuruan na may ganitong pangalan'],
  yearsOverlap: [
    'These dates overlap another school year',
    'Sumasapaw ang mga petsang ito sa ibang taong panuruan',
  ],
  yearSettingFixed: [
    'This can’t change while a grade of the year is locked',
    'Hindi ito mababago habang may naka-lock na marka sa taon',
  ],
  fourthQuarterInUse: [
    'Some scores or classes belong only to Q4. Remove them first.',
    'May mga marka o klase na sa Q4 lang. Alisin muna ang mga iyon.',
  ],
  activeYearKept: [
    'Set another year active before you delete this one',
    'Gawin munang aktibo ang ibang taon bago ito burahin',
  ],
  sectionTaken: [
    'This grade level already has a section of this name',
    'May seksyon nang ganito ang pangalan sa baitang na ito',
  ],
  subjectCodeTaken: ['Another subject has this code', 'May ibang asignatura na may ganitong code'],
  notATeacher: ['Choose an active teacher', 'Pumili ng aktibong guro'],
  noSuchQuarter: ['This year has only three terms', 'Tatlo lang ang termino ng taong ito'],
  classFixed: [
    'Units and quarters can’t change while a score of the class is locked',
    'Hindi mababago ang yunit at markahan habang may naka-lock na marka sa klase',
  ],
  notYourStudent: [
    'This student is not in a section that you advise or teach. Their adviser or the registrar can help.',
    'Wala ang mag-aaral na ito sa seksyong hawak o tinuturuan mo. Makakatulong ang tagapayo niya o ang registrar.',
  ],
  cannotMove: ['This can’t be changed once it is saved', 'Hindi na ito mababago kapag na-save na'],
} satisfies Phrases;
