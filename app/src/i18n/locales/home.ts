import type { Phrases } from '@talaan/core/common/phrases';

export const home = {
  home: ['Home', 'Home'],
  dashboard: ['Dashboard', 'Dashboard'],
  more: ['More', 'Iba pa'],
  morning: ['Good morning', 'Magandang umaga'],
  afternoon: ['Good afternoon', 'Magandang hapon'],
  evening: ['Good evening', 'Magandang gabi'],
  glance: ['At a glance', 'Sa isang tingin'],
  todo: ['To do today', 'Gagawin ngayon'],
  modules: ['Your modules', 'Mga module mo'],
  broken: ['This screen couldn’t be shown', 'Hindi maipakita ang screen na ito'],
  brokenHint: [
    'Saved records are safe. If it keeps happening, tell your school.',
    'Ligtas ang mga naka-save na rekord. Kung paulit-ulit ito, ipaalam sa paaralan.',
  ],
  setUp: ['Set up your school', 'Ihanda ang paaralan'],
  stepsDone: ['{{done}} of {{total}} done', '{{done}} sa {{total}} ang tapos'],
  yearStep: ['Add a school year', 'Magdagdag ng taong panuruan'],
  staffStep: ['Add your teachers and staff', 'Idagdag ang mga guro at kawani'],
  subjectStep: ['Add subjects', 'Magdagdag ng mga asignatura'],
  sectionStep: ['Add sections', 'Magdagdag ng mga seksyon'],
  classStep: [
    'Give each section its subjects and teachers',
    'Bigyan ng asignatura at guro ang bawat seksyon',
  ],
  studentStep: ['Add students', 'Magdagdag ng mga mag-aaral'],
} satisfies Phrases;
