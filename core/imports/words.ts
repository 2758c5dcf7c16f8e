import { say, type Language, type Phrases, type PhraseValues } from '../common/phrases';

const words = {
  studentNo: ['Student ID', 'Student ID'],
  lrn: ['LRN', 'LRN'],
  lastName: ['Last name', 'Apelyido'],
  firstName: ['First name', 'Unang pangalan'],
  middleName: ['Middle name', 'Gitnang pangalan'],
  suffix: ['Suffix', 'Suffix'],
  sex: ['Sex', 'Kasarian'],
  birthDate: ['Birth date', 'Kapanganakan'],
  gradeLevel: ['Grade level', 'Baitang'],
  section: ['Section', 'Seksyon'],
  address: ['Address', 'Tirahan'],
  phone: ['Phone', 'Telepono'],
  email: ['E-mail', 'E-mail'],
  guardian: ['Guardian', 'Tagapag-alaga'],
  relation: ['Relation', 'Kaugnayan'],
  guardianPhone: ['Guardian’s phone', 'Telepono ng tagapag-alaga'],
  guardianEmail: ['Guardian’s e-mail', 'E-mail ng tagapag-alaga'],
  enrollment: ['Enrollment', 'Enrollment'],
  enrolled: ['Enrolled', 'Naka-enroll'],
  completed: ['Completed', 'Nakatapos'],
  dropped: ['Dropped on {{date}}', 'Huminto noong {{date}}'],
  transferred: ['Transferred out on {{date}}', 'Lumipat noong {{date}}'],
  male: ['Male', 'Lalaki'],
  female: ['Female', 'Babae'],
  login: ['Username', 'Username'],
  name: ['Name', 'Pangalan'],
  roles: ['Roles', 'Mga tungkulin'],
  balance: ['Balance', 'Balanse'],

  balances: ['Opening balances', 'Mga panimulang balanse'],
  students: ['Students', 'Mga mag-aaral'],
  staff: ['Staff', 'Mga kawani'],
  template: ['Template - {{kind}}', 'Template - {{kind}}'],

  sheetIgnored: [
    'Sheet “{{sheet}}” was left out: it is hidden, or lacks the headings.',
    'Hindi isinama ang sheet na “{{sheet}}”: nakatago ito, o kulang ang mga heading.',
  ],
  leavers: [
    'Marked as dropped or transferred out, so their enrollment ends: row {{rows}}. Their records are kept.',
    'Nakamarkang huminto o lumipat, kaya matatapos ang enrollment nila: row {{rows}}. Mananatili ang mga rekord nila.',
  ],
  undatedLeavers: [
    'No full date of leaving is given, so the latest possible day is used: row {{rows}}. To set it, write the remark as “T/O 2026-08-14”.',
    'Walang buong petsa ng pag-alis, kaya ang pinakahuling posibleng araw ang gagamitin: row {{rows}}. Para itakda ito, isulat ang puna bilang “T/O 2026-08-14”.',
  ],
  unenrolledLeavers: [
    'Marked as dropped or transferred out with no full date, so this file doesn’t enroll them: row {{rows}}.',
    'Nakamarkang huminto o lumipat nang walang buong petsa, kaya hindi sila ie-enroll ng file na ito: row {{rows}}.',
  ],
  earlierLeavers: [
    'Already recorded as dropped or transferred out, and a file doesn’t undo that: row {{rows}}. If they are back, edit their enrollment.',
    'Nakatala nang huminto o lumipat, at hindi ito binabawi ng file: row {{rows}}. Kung bumalik sila, i-edit ang enrollment nila.',
  ],
  unclearRemarks: [
    'It isn’t clear from the remark that the student has left, so no enrollment ends: row {{rows}}. If they have, write just T/O or DRP and the date.',
    'Hindi malinaw sa puna kung umalis na ang mag-aaral, kaya walang matatapos na enrollment: row {{rows}}. Kung umalis na, T/O o DRP at ang petsa lang ang isulat.',
  ],
  newSections: ['New sections in {{year}}: {{sections}}.', 'Mga bagong seksyon sa {{year}}: {{sections}}.'],
  unplaced: [
    'New students with no section, who won’t be enrolled yet: {{count}}.',
    'Mga bagong mag-aaral na walang seksyon, kaya hindi pa ie-enroll: {{count}}.',
  ],
  balanceTotals: [
    'This file’s totals for {{year}}: {{owed}} owed, and {{credit}} in credit.',
    'Kabuuan ng file na ito para sa {{year}}: {{owed}} ang utang, at {{credit}} ang sobrang bayad.',
  ],
  newLogins: [
    'Students whose ID changes, and who will sign in with the new one: {{count}}.',
    'Mga mag-aaral na mag-iiba ang ID, at ang bago na ang gagamitin sa pag-sign in: {{count}}.',
  ],
  otherYear: [
    'The file is for school year {{named}}, but its students would be enrolled in {{year}}. You can choose the year at the top.',
    'Para sa taong {{named}} ang file, pero sa {{year}} ie-enroll ang mga mag-aaral. Mapipili mo ang taon sa itaas.',
  ],

  slips: ['Sign-in slips', 'Mga sign-in slip'],
  website: ['Website', 'Website'],
  schoolCode: ['School code', 'School code'],
  slipLogin: ['Username or ID', 'Username o ID'],
  password: ['Password', 'Password'],
  slipAdvice: [
    'Sign in within 30 days, then choose your own password. Show this slip to nobody.',
    'Mag-sign in sa loob ng 30 araw, saka pumili ng sariling password. Huwag itong ipakita sa iba.',
  ],
} satisfies Phrases;

export type ImportWord = keyof typeof words;

/** The words of previews, templates and slips, in one language. */
export function importWordsIn(language: Language) {
  return (word: ImportWord, values?: PhraseValues) => say(words[word], language, values);
}
