import type { Phrases } from '@talaan/core/common/phrases';

export const grades = {
  title: ['Grades', 'Mga Marka'],
  caption: ['Class sheets and locked scores', 'Mga talaan ng klase at naka-lock na marka'],
  empty: ['No grades for this school year yet', 'Wala pang marka sa taong panuruang ito'],
  emptyHint: [
    'They appear here when your teachers lock them.',
    'Lalabas ang mga ito kapag ni-lock na ng mga guro mo.',
  ],
  noneYet: ['No grades yet', 'Wala pang marka'],
  gpa: ['GPA', 'GPA'],
  gpaSoFar: ['GPA so far', 'GPA sa ngayon'],
  quartersIn: ['{{done}} of 4 quarters', '{{done}} sa 4 na markahan'],
  termsIn: ['{{done}} of 3 terms', '{{done}} sa 3 termino'],
  since: ['{{change}} since {{quarter}}', '{{change}} mula {{quarter}}'],
  chart: ['Average for each quarter', 'Average sa bawat markahan'],
  passing: ['Passing 75', 'Pasado ang 75'],
  belowPassing: ['below passing', 'hindi pasado'],
  final: ['Final', 'Pinal'],
  passed: ['Passed', 'Pasado'],
  failed: ['Failed', 'Bagsak'],
  incomplete: ['Incomplete', 'Kulang pa'],
  toPass: ['{{score}} in {{quarter}} to pass', '{{score}} sa {{quarter}} para pumasa'],
  cannotPass: [
    'No {{quarter}} score would be enough to pass. Talk with your teacher.',
    'Walang marka sa {{quarter}} na sasapat para pumasa. Kausapin ang guro mo.',
  ],

  quarter: ['Quarter', 'Markahan'],
  score: ['Score', 'Marka'],
  scoreHint: [
    'From 0 to 100. The student sees it once it is locked.',
    'Mula 0 hanggang 100. Makikita ito ng mag-aaral kapag naka-lock na.',
  ],
  noClasses: ['No classes for this school year yet', 'Wala pang klase sa taong panuruang ito'],
  onlyOpen: ['Only classes not yet locked', 'Mga klaseng hindi pa naka-lock lang'],
  lockedClasses: [
    '{{locked}} of {{total}} classes have locked {{quarter}}',
    '{{locked}} sa {{total}} na klase ang nag-lock na ng {{quarter}}',
  ],
  entered: [
    '{{entered}} of {{expected}} scores entered',
    '{{entered}} sa {{expected}} na marka ang nailagay',
  ],
  state_locked: ['Locked', 'Naka-lock'],
  state_partlyLocked: ['Partly locked', 'May hindi pa naka-lock'],
  state_draft: ['Draft', 'Draft'],
  state_empty: ['Not started', 'Hindi pa nasisimulan'],
  noStudents: ['No students in this class yet', 'Wala pang mag-aaral sa klaseng ito'],
  sheetHelp: [
    'Enter moves down; paste a column from your class record.',
    'Bumababa ang Enter; mag-paste ng column mula sa class record.',
  ],
  unsaved_one: ['{{count}} unsaved change', '{{count}} pagbabagong hindi pa na-save'],
  unsaved_other: ['{{count}} unsaved changes', '{{count}} na pagbabagong hindi pa na-save'],
  fixScores: [
    'Nothing was saved. Fix the marked scores first.',
    'Walang na-save. Ayusin muna ang mga markang may tanda.',
  ],
  pasted_one: [
    'Pasted {{count}} score. Check it, then save.',
    'Na-paste ang {{count}} marka. Suriin, saka i-save.',
  ],
  pasted_other: [
    'Pasted {{count}} scores. Check them, then save.',
    'Na-paste ang {{count}} na marka. Suriin, saka i-save.',
  ],

  lock: ['Lock', 'I-lock'],
  lockQuarter: ['Lock {{quarter}}', 'I-lock ang {{quarter}}'],
  lockQuestion: ['Lock {{subject}} {{quarter}}?', 'I-lock ang {{quarter}} ng {{subject}}?'],
  lockWarning: [
    'Students see a locked score, and only the registrar or an admin can unlock it.',
    'Nakikita ng mag-aaral ang naka-lock na marka, at registrar o admin lang ang makakapag-unlock nito.',
  ],
  stillMissing_one: ['{{count}} student has no score yet.', '{{count}} mag-aaral ang wala pang marka.'],
  stillMissing_other: [
    '{{count}} students have no score yet.',
    '{{count}} na mag-aaral ang wala pang marka.',
  ],
  lockedToast: ['{{quarter}} is locked', 'Naka-lock na ang {{quarter}}'],
  lockedNotice: [
    'This grade is locked. Only the registrar or an admin can unlock it.',
    'Naka-lock ang markang ito. Registrar o admin lang ang makakapag-unlock nito.',
  ],
  readOnlyNotice: [
    'Only the class’s teacher or the registrar can change this score.',
    'Ang guro ng klase o ang registrar lang ang makakapagbago ng markang ito.',
  ],
  unlock: ['Unlock', 'I-unlock'],
  unlockQuarter: ['Unlock {{quarter}}', 'I-unlock ang {{quarter}}'],
  unlockQuestion: ['Unlock {{subject}} {{quarter}}?', 'I-unlock ang {{quarter}} ng {{subject}}?'],
  unlockWarning: [
    'An unlocked score is hidden from its student until it is locked again.',
    'Hindi makikita ng mag-aaral ang na-unlock na marka hanggang ma-lock muli.',
  ],
  unlockedToast: ['{{quarter}} is unlocked', 'Na-unlock na ang {{quarter}}'],
} satisfies Phrases;
